import { StyleSheet } from 'react-native';
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './palette';
import { usePalette } from './usePalette';

/** Returns a hook that gives the current theme's style sheet. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (palette: Palette) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(LIGHT_PALETTE));
  const darkStyles = StyleSheet.create(createStyles(DARK_PALETTE));
  return function useStyles() {
    return usePalette().isDark ? darkStyles : lightStyles;
  };
}
