import {mockAndroidPlatform} from './testing/nativeModules';
import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {datePicker} from './datePicker';
import {IosDateDialogHost} from './IosDateDialog';

const CHANGE_EVENT = {nativeEvent: {timestamp: 0, utcOffset: 0}};

describe('on iOS', () => {
  function openDialog(): Promise<string | null> {
    const pickedDate = datePicker.pickDate({initialDate: '2027-01-09'});
    render(<IosDateDialogHost />);
    return pickedDate;
  }

  test('resolves the selected local day on Done', async () => {
    const pickedDate = openDialog();
    const calendar = screen.UNSAFE_getByType(DateTimePicker);
    fireEvent(calendar, 'valueChange', CHANGE_EVENT, new Date(2027, 1, 3, 23, 59));

    fireEvent.press(screen.getByText('Done'));

    await expect(pickedDate).resolves.toBe('2027-02-03');
  });

  test('closes and resolves null on Cancel', async () => {
    const pickedDate = openDialog();

    fireEvent.press(screen.getByText('Cancel'));

    await expect(pickedDate).resolves.toBeNull();
    expect(screen.toJSON()).toBeNull();
  });
});

describe('on Android', () => {
  beforeEach(() => mockAndroidPlatform());

  test('resolves the initial day when the user confirms it', async () => {
    jest
      .spyOn(DateTimePickerAndroid, 'open')
      .mockImplementation(({value, onValueChange}) => onValueChange?.(CHANGE_EVENT, value));

    await expect(datePicker.pickDate({initialDate: '2027-01-09'})).resolves.toBe('2027-01-09');
  });

  test('resolves null when the dialog is dismissed', async () => {
    jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(({onDismiss}) => onDismiss?.());

    await expect(datePicker.pickDate({initialDate: '2027-01-09'})).resolves.toBeNull();
  });
});
