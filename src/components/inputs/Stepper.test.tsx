import {fireEvent, render, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {Dimensions} from 'react-native';
import {fillField, pressButton} from '../../testing/interactions';
import {Stepper} from './Stepper';

function QuantityStepper({initialValue = 2, min = 1}) {
  const [value, setValue] = useState(initialValue);
  return <Stepper label="Quantity" value={value} min={min} max={99} onChange={setValue} />;
}

test('counts every tap on plus', async () => {
  render(<QuantityStepper />);
  await pressButton('Increase Quantity');

  await pressButton('Increase Quantity');

  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('4');
});

test('widens the field with the system text size', () => {
  Dimensions.set({window: {...Dimensions.get('window'), fontScale: 1.25}});

  render(<QuantityStepper />);

  expect(screen.getByLabelText('Quantity')).toHaveStyle({width: 45});
});

test('disables minus at min', () => {
  render(<QuantityStepper initialValue={1} />);

  expect(screen.getByRole('button', {name: 'Decrease Quantity'})).toBeDisabled();
});

test.each([
  {text: '24', min: 1, expected: '24'},
  {text: '500', min: 1, expected: '99'},
  {text: '', min: 1, expected: '2'},
  {text: '0', min: 1, expected: '2'},
  {text: '1.5', min: 1, expected: '2'},
  {text: '-4', min: -99, expected: '-4'},
])('holds $expected after "$text" is typed with min $min', async ({text, min, expected}) => {
  render(<QuantityStepper min={min} />);
  await fillField('Quantity', text);

  fireEvent(screen.getByLabelText('Quantity'), 'blur');

  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue(expected);
});
