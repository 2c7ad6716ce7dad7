import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act} from '@testing-library/react-native';
import type {ReactElement} from 'react';
import {
  renderWithProviders,
  type RenderedApp,
  type RenderOptions,
} from '../../testing/renderScreen';

const Stack = createNativeStackNavigator();

/** Renders `element` as a focused screen. Navigating to `Sync` covers it with an empty one. */
export function renderScanner(
  element: ReactElement,
  options?: RenderOptions,
): Promise<RenderedApp> {
  return renderWithProviders(
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="Main">{() => element}</Stack.Screen>
      <Stack.Screen name="Sync">{() => null}</Stack.Screen>
    </Stack.Navigator>,
    options,
  );
}

export function advanceTime(durationMs: number): void {
  act(() => jest.advanceTimersByTime(durationMs));
}
