import {render, screen} from '@testing-library/react-native';
import {fillField, pressButton, pressControl} from '../../testing/interactions';
import {ChipRow} from './ChipRow';
import {SearchField} from './SearchField';
import {SegmentedControl} from './SegmentedControl';
import {Switch} from './Switch';
import {TextField} from './TextField';

const WIDTH_OPTIONS = [
  {value: 58, label: '58 mm'},
  {value: 80, label: '80 mm'},
];

test('TextField shows its error as an alert', () => {
  render(<TextField label="Name" value="" error="Enter a name" />);

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a name');
});

test('TextField keeps its value when the owner ignores a change', async () => {
  render(<TextField label="Code" value="12" onChangeText={jest.fn()} />);

  await fillField('Code', '12x');

  expect(screen.getByLabelText('Code')).toHaveDisplayValue('12');
});

test('TextField reveals a password on request', async () => {
  render(<TextField label="Password" value="" isPassword />);

  await pressButton('Show characters');

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('SearchField clears its text', async () => {
  const onChangeText = jest.fn();
  render(<SearchField placeholder="Search" value="tea" onChangeText={onChangeText} />);

  await pressButton('Clear search');

  expect(onChangeText).toHaveBeenCalledWith('');
});

test('Switch reports the opposite value', async () => {
  const onChange = jest.fn();
  render(<Switch label="Sounds" value onChange={onChange} />);

  await pressControl('switch', 'Sounds');

  expect(onChange).toHaveBeenCalledWith(false);
});

describe.each([
  {name: 'ChipRow', Choice: ChipRow},
  {name: 'SegmentedControl', Choice: SegmentedControl},
])('$name', ({Choice}) => {
  test('marks the current option as checked', () => {
    render(<Choice label="Width" options={WIDTH_OPTIONS} value={58} onChange={jest.fn()} />);

    expect(screen.getByRole('radio', {checked: true})).toHaveTextContent('58 mm');
  });

  test('reports the value of a pressed option', async () => {
    const onChange = jest.fn();
    render(<Choice label="Width" options={WIDTH_OPTIONS} value={58} onChange={onChange} />);

    await pressControl('radio', '80 mm');

    expect(onChange).toHaveBeenCalledWith(80);
  });
});
