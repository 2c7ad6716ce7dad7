import {createContext, useContext, type ReactElement, type ReactNode} from 'react';
import {useColorScheme} from 'react-native';
import {darkTheme, lightTheme, type Theme} from './themes';

type ThemePreference = 'system' | 'light' | 'dark';

interface ThemeProviderProps {
  preference?: ThemePreference;
  children: ReactNode;
}

const ThemeContext = createContext(lightTheme);

export function ThemeProvider({preference = 'system', children}: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  return <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
