import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import type { TextStyle } from 'react-native';

export const FONT_FILES = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
};

// One family for each weight, since Android does not pick a bundled font's weight by number.
function face(
  fontFamily: keyof typeof FONT_FILES,
  fontSize: number,
  lineHeight: number,
): TextStyle {
  return { fontFamily, fontSize, lineHeight, letterSpacing: fontSize >= 20 ? -0.4 : 0 };
}

export const TEXT_STYLES = {
  display: face('Inter_800ExtraBold', 26, 32),
  figure: face('Inter_700Bold', 24, 30),
  headline: face('Inter_800ExtraBold', 20, 26),
  title: face('Inter_700Bold', 18, 24),
  strong: face('Inter_600SemiBold', 16, 22),
  body: face('Inter_400Regular', 16, 24),
  label: face('Inter_600SemiBold', 14, 20),
  detail: face('Inter_400Regular', 14, 20),
  tag: face('Inter_700Bold', 12, 16),
  caption: face('Inter_400Regular', 12, 16),
  tab: face('Inter_600SemiBold', 11, 14),
};

export type TextVariant = keyof typeof TEXT_STYLES;
