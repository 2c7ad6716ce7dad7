import {fireEvent, screen} from '@testing-library/react-native';
import {renderWithProviders} from '../../testing/renderScreen';
import {Screen} from '../layout/Screen';
import {Text} from '../Text';
import {FormScrollView} from './FormScrollView';

test('keeps a focused field above a footer of any height', async () => {
  await renderWithProviders(
    <Screen layout="fixed" footer={<Text>Total</Text>}>
      <FormScrollView testID="form" />
    </Screen>,
  );

  fireEvent(screen.getByText('Total'), 'layout', {nativeEvent: {layout: {height: 200}}});

  expect(screen.getByTestId('form')).toHaveProp('bottomOffset', 232);
});
