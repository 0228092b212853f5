import type { ReactNode } from 'react';
import { Platform, StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorName, ToneName } from '@/constants/palette';
import { TEXT_STYLES, type TextVariant } from '@/constants/typography';
import { useInk } from '@/hooks/theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName | ToneName;
  centered?: boolean;
  fill?: boolean;
  /** Makes it a heading of this level for screen readers. */
  heading?: 1 | 2;
}

const DEFAULT_COLORS: Partial<Record<TextVariant, ColorName>> = {
  body: 'body',
  detail: 'muted',
  caption: 'muted',
};

export function AppText({
  variant = 'body',
  color,
  centered,
  fill,
  heading,
  style,
  ...props
}: AppTextProps): ReactNode {
  const ink = useInk(color ?? DEFAULT_COLORS[variant] ?? 'heading');
  // React Native reads `aria-live` on a View, but not on a Text.
  const announced = Platform.OS === 'android' && props['aria-live'] === 'polite';
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...(announced && { accessibilityLiveRegion: 'polite' })}
      {...props}
      style={[
        styles.text,
        variants[variant],
        { color: ink },
        centered && styles.centered,
        fill && styles.fill,
        style,
      ]}
    />
  );
}

const variants = StyleSheet.create(TEXT_STYLES);
const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
  fill: { flex: 1 },
});
