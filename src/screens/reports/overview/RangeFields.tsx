import type {ReactElement} from 'react';
import {changeFirstDay, changeLastDay, type DayRange} from '../../../features/business/dayRanges';
import {useFormatter} from '../../../features/business/useFormatter';
import {DateField} from '../../components/forms/DateField';
import {FieldPair} from '../../components/forms/FieldPair';

interface RangeFieldsProps {
  range: DayRange;
  onChange: (range: DayRange) => void;
}

export function RangeFields({range, onChange}: RangeFieldsProps): ReactElement {
  const {today} = useFormatter();
  return (
    <FieldPair>
      <DateField
        label="From"
        placeholder="First day"
        value={range.firstDay}
        maximumDate={today}
        onChange={day => onChange(changeFirstDay(range, day))}
      />
      <DateField
        label="To"
        placeholder="Last day"
        value={range.lastDay}
        maximumDate={today}
        onChange={day => onChange(changeLastDay(range, day))}
      />
    </FieldPair>
  );
}
