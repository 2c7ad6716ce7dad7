import type {ReactElement} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {SheetHost, ToastProvider} from './components';
import {NavigationProvider, type NavigationProviderProps} from './navigation/NavigationProvider';
import {createStyles} from './theme';

/** Everything that the component set needs around it. None of it reads the store. */
export function UiProviders({children, ...navigationProps}: NavigationProviderProps): ReactElement {
  const styles = useStyles();
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <NavigationProvider {...navigationProps}>
            <ToastProvider>
              <SheetHost>{children}</SheetHost>
            </ToastProvider>
          </NavigationProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = createStyles(({colors}) => ({
  root: {flex: 1, backgroundColor: colors.background},
}));
