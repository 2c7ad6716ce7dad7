import {
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerProps,
  type NavigationContainerRef,
} from '@react-navigation/native';
import {useMemo, type ReactElement, type Ref} from 'react';
import {useTheme} from '../theme';
import type {RootStackParamList} from './routes';

export interface NavigationProviderProps extends Pick<
  NavigationContainerProps,
  'children' | 'initialState'
> {
  navigationRef?: Ref<NavigationContainerRef<RootStackParamList>>;
}

/** A NavigationContainer in the app's colours, which show behind screens during transitions. */
export function NavigationProvider({
  navigationRef,
  ...containerProps
}: NavigationProviderProps): ReactElement {
  const {scheme, colors} = useTheme();
  const navigationTheme = useMemo(() => {
    const {primary, background, surface, text, border} = colors;
    return {
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: {...DefaultTheme.colors, primary, background, card: surface, text, border},
    };
  }, [scheme, colors]);
  return <NavigationContainer ref={navigationRef} theme={navigationTheme} {...containerProps} />;
}
