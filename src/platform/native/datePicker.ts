import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {Keyboard, Platform} from 'react-native';
import type {DatePicker} from '../pickers';
import {formatCalendarDate, parseCalendarDate} from './calendarDate';
import {openIosDateDialog, type DateDialogOptions} from './IosDateDialog';

function openAndroidDateDialog(options: DateDialogOptions): Promise<Date | null> {
  return new Promise((resolve, reject) =>
    DateTimePickerAndroid.open({
      ...options,
      mode: 'date',
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: reject,
    }),
  );
}

export const datePicker: DatePicker = {
  async pickDate({initialDate, minimumDate, maximumDate}) {
    Keyboard.dismiss();
    const openDialog = Platform.OS === 'android' ? openAndroidDateDialog : openIosDateDialog;
    const date = await openDialog({
      value: parseCalendarDate(initialDate),
      minimumDate: minimumDate ? parseCalendarDate(minimumDate) : undefined,
      maximumDate: maximumDate ? parseCalendarDate(maximumDate) : undefined,
    });
    return date && formatCalendarDate(date);
  },
};
