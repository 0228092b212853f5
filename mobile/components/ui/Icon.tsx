import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import type { ColorName, ToneName } from '@/constants/palette';
import { useInk, usePalette } from '@/hooks/theme';
import { Column } from './Layout';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName | ToneName;
}

/** Always decoration: whatever holds an icon has its own name. */
export function Icon({ name, size = 20, color = 'muted' }: IconProps): ReactNode {
  return <Ionicons name={name} size={size} color={useInk(color)} aria-hidden />;
}

export function IconCircle({
  name,
  tone,
  size = 40,
}: {
  name: IconName;
  tone: ToneName;
  size?: number;
}): ReactNode {
  const backgroundColor = usePalette().tones[tone].fill;
  return (
    <Column centered style={{ width: size, height: size, borderRadius: size / 2, backgroundColor }}>
      <Icon name={name} size={size / 2} color={tone} />
    </Column>
  );
}

export function Spinner({
  color = 'accent',
  large,
}: {
  color?: IconProps['color'];
  large?: boolean;
}): ReactNode {
  return (
    <ActivityIndicator
      color={useInk(color)}
      size={large ? 'large' : 'small'}
      aria-label="Working"
    />
  );
}
