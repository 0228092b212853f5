import type { ReactNode } from 'react';
import { RADIUS } from '@/constants/layout';
import type { ColorName, ToneName } from '@/constants/palette';
import { usePalette } from '@/hooks/theme';
import type { Action, ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface IconButtonProps extends Action, Pick<ButtonProps, 'disabled' | 'resting'> {
  icon: IconName;
  color?: ColorName | ToneName;
  /** `scrim` is for a button over a photo or the camera. */
  ground?: Extract<ColorName, 'clear' | 'quiet' | 'scrim' | 'primary' | 'surface'>;
}

export function IconButton({
  icon,
  label,
  onPress,
  ground = 'clear',
  color,
  disabled,
  resting,
}: IconButtonProps): ReactNode {
  const backgroundColor = usePalette()[ground];
  const ink = color ?? (ground === 'scrim' || ground === 'primary' ? 'white' : 'heading');
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled || resting}
      style={{ alignItems: 'center', borderRadius: RADIUS.round, backgroundColor }}
    >
      <Icon name={icon} size={22} color={disabled ? 'faint' : ink} />
    </Touchable>
  );
}
