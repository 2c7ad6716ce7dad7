import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {renderWithProviders, type RenderedApp} from '../../testing/renderScreen';
import {createPrinterTestStore} from './createPrinterTestStore';

const Stack = createNativeStackNavigator();

/** Renders `sheet` on a focused screen, on a phone that has a printer. */
export async function renderSheet(sheet: ReactElement): Promise<RenderedApp> {
  return renderWithProviders(
    <Stack.Navigator>
      <Stack.Screen name="Owner">{() => sheet}</Stack.Screen>
    </Stack.Navigator>,
    {testStore: await createPrinterTestStore()},
  );
}
