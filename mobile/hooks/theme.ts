import { use } from 'react';
import { StyleSheet } from 'react-native';
import { type ColorName, type Palette, PALETTES, type ToneName } from '@/constants/palette';
import { ThemeContext } from '@/contexts/theme';

export function useThemeName(): keyof typeof PALETTES {
  return use(ThemeContext);
}

export function usePalette(): Palette {
  return PALETTES[useThemeName()];
}

/** Builds a style sheet once for each theme, and returns the hook that picks between them. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Palette) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(build(PALETTES.light)),
    dark: StyleSheet.create(build(PALETTES.dark)),
  };
  return function useStyles() {
    return sheets[useThemeName()];
  };
}

/** A colour by its name, or the text colour of a tone. */
export function useInk(name: ColorName | ToneName): string {
  const palette = usePalette();
  return name in palette.tones ? palette.tones[name as ToneName].text : palette[name as ColorName];
}
