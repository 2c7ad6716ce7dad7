import type {ReactElement} from 'react';
import {Row, Stack, useIsCompactWidth} from '../../../components';
import {changeFirstDay, changeLastDay, type DayRange} from '../../../features/business/dayRanges';
import {useFormatter} from '../../../features/business/useFormatter';
import {DateField} from '../../components/forms/DateField';

interface RangeFieldsProps {
  range: DayRange;
  onChange: (range: DayRange) => void;
}

export function RangeFields({range, onChange}: RangeFieldsProps): ReactElement {
  const {today} = useFormatter();
  const isCompact = useIsCompactWidth();
  const Container = isCompact ? Stack : Row;
  return (
    <Container gap="md">
      <Stack fill={!isCompact}>
        <DateField
          label="From"
          placeholder="First day"
          value={range.firstDay}
          maximumDate={today}
          onChange={day => onChange(changeFirstDay(range, day))}
        />
      </Stack>
      <Stack fill={!isCompact}>
        <DateField
          label="To"
          placeholder="Last day"
          value={range.lastDay}
          maximumDate={today}
          onChange={day => onChange(changeLastDay(range, day))}
        />
      </Stack>
    </Container>
  );
}
