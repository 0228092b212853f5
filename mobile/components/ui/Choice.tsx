import type { ReactNode } from 'react';
import type { LayoutChangeEvent, StyleProp, ViewStyle } from 'react-native';
import { RADIUS } from '@/constants/layout';
import { themedStyles } from '@/hooks/theme';
import { AppText } from './AppText';
import type { Action } from './Button';
import { Touchable } from './Touchable';

interface ChoiceProps extends Action {
  chosen: boolean;
  /** Small lines over and under the label. */
  above?: string;
  below?: string;
  spokenLabel?: string;
  shape?: 'chip' | 'tile';
  role?: 'radio' | 'checkbox';
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onLayout?(event: LayoutChangeEvent): void;
}

/** One of several things to pick from: a filter chip, a date, a time, an amount. Solid when chosen. */
export function Choice({
  label,
  above,
  below,
  spokenLabel,
  chosen,
  shape = 'chip',
  role = 'radio',
  disabled,
  style,
  ...events
}: ChoiceProps): ReactNode {
  const styles = useStyles();
  const quietInk = chosen ? 'white' : 'muted';
  return (
    <Touchable
      {...events}
      role={role}
      aria-checked={chosen}
      aria-label={spokenLabel}
      disabled={disabled}
      style={[
        styles.base,
        styles[shape],
        disabled && styles.disabled,
        chosen && styles.chosen,
        style,
      ]}
    >
      {above && (
        <AppText variant="tag" color={quietInk}>
          {above}
        </AppText>
      )}
      <AppText
        variant={shape === 'chip' ? 'label' : 'strong'}
        color={chosen || disabled ? quietInk : 'heading'}
        centered
      >
        {label}
      </AppText>
      {below && (
        <AppText variant="caption" color={quietInk}>
          {below}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  base: {
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.strongLine,
    backgroundColor: colors.surface,
  },
  chip: { maxWidth: 280, paddingHorizontal: 16, borderRadius: RADIUS.round },
  tile: { minHeight: 52, paddingHorizontal: 4, paddingVertical: 6, borderRadius: RADIUS.medium },
  chosen: { borderColor: colors.primary, backgroundColor: colors.primary },
  disabled: { borderColor: colors.quiet, backgroundColor: colors.quiet },
}));
