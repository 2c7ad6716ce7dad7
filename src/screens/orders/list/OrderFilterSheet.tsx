import type {ReactElement} from 'react';
import {
  Button,
  ChipRow,
  createOptions,
  Field,
  ListRow,
  Row,
  RowGroup,
  Sheet,
  Switch,
  type SheetControlProps,
} from '../../../components';
import {addDays, ORDER_CHANNELS} from '../../../domain';
import {getRecentRange} from '../../../features/business/dayRanges';
import {useFormatter} from '../../../features/business/useFormatter';
import type {OrderFilter} from '../../../features/orders/orderFilter';
import {CHANNEL_LABELS} from '../../../formatting';
import {DateField} from '../../components/forms/DateField';
import {FieldPair} from '../../components/forms/FieldPair';

const CHANNEL_OPTIONS = [
  {value: undefined, label: 'Any'},
  ...createOptions(ORDER_CHANNELS, CHANNEL_LABELS),
];

interface OrderFilterSheetProps extends SheetControlProps {
  filter: OrderFilter;
  onChange: (filter: OrderFilter) => void;
  onClear: () => void;
}

function listPeriods(today: string): ({label: string} & Pick<OrderFilter, 'fromDay' | 'toDay'>)[] {
  const yesterday = addDays(today, -1);
  return [
    {label: 'Any time'},
    {label: 'Today', fromDay: today, toDay: today},
    {label: 'Yesterday', fromDay: yesterday, toDay: yesterday},
    {label: 'Last 7 days', fromDay: getRecentRange(7, today).firstDay, toDay: today},
    {label: 'Last 30 days', fromDay: getRecentRange(30, today).firstDay, toDay: today},
  ];
}

export function OrderFilterSheet({
  filter,
  onChange,
  onClear,
  ...sheetProps
}: OrderFilterSheetProps): ReactElement {
  const {today} = useFormatter();
  const {fromDay, toDay} = filter;
  const periods = listPeriods(today);
  const updateFilter = (changes: OrderFilter) => onChange({...filter, ...changes});

  const selectPeriod = (selectedLabel: string | undefined) => {
    const period = periods.find(({label}) => label === selectedLabel);
    updateFilter({fromDay: period?.fromDay, toDay: period?.toDay});
  };

  return (
    <Sheet
      {...sheetProps}
      title="Filters"
      footer={
        <Row>
          <Button label="Reset" variant="secondary" onPress={onClear} />
          <Button label="Show orders" fill onPress={sheetProps.onClose} />
        </Row>
      }>
      <RowGroup>
        <ListRow
          title="Unpaid"
          subtitle="Only orders with an amount due"
          control={
            <Switch
              label="Unpaid"
              value={filter.isUnpaid ?? false}
              onChange={isUnpaid => updateFilter({isUnpaid})}
            />
          }
        />
      </RowGroup>
      <Field label="Channel">
        <ChipRow
          label="Channel"
          wrap
          options={CHANNEL_OPTIONS}
          value={filter.channel}
          onChange={channel => updateFilter({channel})}
        />
      </Field>
      <Field label="Order date">
        <ChipRow
          label="Order date"
          wrap
          options={periods.map(({label}) => ({value: label, label}))}
          value={
            periods.find(period => period.fromDay === fromDay && period.toDay === toDay)?.label
          }
          onChange={selectPeriod}
        />
      </Field>
      <FieldPair>
        <DateField
          label="From"
          placeholder="Any day"
          value={fromDay}
          maximumDate={toDay ?? today}
          onChange={day => updateFilter({fromDay: day})}
        />
        <DateField
          label="To"
          placeholder="Any day"
          value={toDay}
          minimumDate={fromDay}
          maximumDate={today}
          onChange={day => updateFilter({toDay: day})}
        />
      </FieldPair>
    </Sheet>
  );
}
