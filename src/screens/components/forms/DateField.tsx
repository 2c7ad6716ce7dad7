import type {ReactElement} from 'react';
import {IconButton, Row, SelectField, Stack} from '../../../components';
import {useFormatter} from '../../../features/business/useFormatter';
import {formatRelativeDay} from '../../../formatting';
import {usePlatform} from '../../../platform';

interface DateFieldProps {
  label: string;
  placeholder: string;
  /** YYYY-MM-DD. */
  value: string | undefined;
  minimumDate?: string;
  maximumDate?: string;
  onChange: (day: string) => void;
  onClear?: () => void;
}

export function DateField({
  label,
  placeholder,
  value,
  minimumDate,
  maximumDate,
  onChange,
  onClear,
}: DateFieldProps): ReactElement {
  const {datePicker} = usePlatform();
  const {today} = useFormatter();

  const pickDay = async () => {
    const day = await datePicker.pickDate({
      initialDate: value || (maximumDate ?? today),
      minimumDate,
      maximumDate,
    });
    if (day) {
      onChange(day);
    }
  };

  return (
    <Row align="flex-end">
      <Stack fill>
        <SelectField
          label={label}
          placeholder={placeholder}
          icon="calendar-blank-outline"
          value={value && formatRelativeDay(value, today)}
          onPress={pickDay}
        />
      </Stack>
      {value && onClear ? (
        <IconButton
          icon="close"
          label={`Clear ${label.toLowerCase()}`}
          variant="outlined"
          onPress={onClear}
        />
      ) : null}
    </Row>
  );
}
