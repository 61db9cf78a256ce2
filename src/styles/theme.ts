import {StyleSheet, useColorScheme} from 'react-native';
import {darkColors, lightColors, type Colors} from './colors';

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? darkColors : lightColors;
}

/** Builds a light and a dark StyleSheet, and returns a hook that selects one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  return function useStyles(): Styles {
    return useColorScheme() === 'dark' ? darkStyles : lightStyles;
  };
}
