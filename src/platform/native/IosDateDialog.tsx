import DateTimePicker from '@react-native-community/datetimepicker';
import {useState, useSyncExternalStore, type ReactElement} from 'react';
import {Button, PlatformColor, StyleSheet, View} from 'react-native';
import {FullWindowOverlay} from 'react-native-screens';
import {createObservable} from '../subscription';

export interface DateDialogOptions {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

interface DateDialogProps extends DateDialogOptions {
  onClose: (date: Date | null) => void;
}

const activeDialog = createObservable<DateDialogProps | null>(null);

export function openIosDateDialog(options: DateDialogOptions): Promise<Date | null> {
  activeDialog.getValue()?.onClose(null);
  return new Promise(resolve =>
    activeDialog.setValue({
      ...options,
      onClose(date) {
        activeDialog.setValue(null);
        resolve(date);
      },
    }),
  );
}

/** iOS has no imperative date dialog. The entry point mounts this host beside the app. */
export function IosDateDialogHost(): ReactElement | null {
  const dialogProps = useSyncExternalStore(activeDialog.subscribe, activeDialog.getValue);
  return dialogProps && <DateDialog {...dialogProps} />;
}

function DateDialog({value, minimumDate, maximumDate, onClose}: DateDialogProps): ReactElement {
  const [selectedDate, setSelectedDate] = useState(value);
  const accentColor = PlatformColor('AccentColor');

  // A `Modal` at the root cannot be presented while a modal screen is open.
  return (
    <FullWindowOverlay>
      <View style={styles.backdrop} onAccessibilityEscape={() => onClose(null)}>
        <View style={[styles.dialog, {backgroundColor: PlatformColor('tertiarySystemBackground')}]}>
          <DateTimePicker
            mode="date"
            display="inline"
            value={selectedDate}
            minimumDate={minimumDate}
            maximumDate={maximumDate}
            onValueChange={(_event, date) => setSelectedDate(date)}
          />
          <View style={styles.actions}>
            <Button title="Cancel" color={accentColor} onPress={() => onClose(null)} />
            <Button title="Done" color={accentColor} onPress={() => onClose(selectedDate)} />
          </View>
        </View>
      </View>
    </FullWindowOverlay>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: 'rgba(0, 0, 0, 0.5)',
  },
  dialog: {borderRadius: 20, paddingVertical: 8},
  actions: {flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: 12},
});
