import {StyleSheet} from 'react-native';
import {useTheme} from './ThemeProvider';
import {darkTheme, lightTheme, type Theme} from './themes';

/** Builds one style sheet for each theme, and returns a hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create<Styles>(buildStyles(lightTheme)),
    dark: StyleSheet.create<Styles>(buildStyles(darkTheme)),
  };
  return function useStyles() {
    return styleSheets[useTheme().scheme];
  };
}
