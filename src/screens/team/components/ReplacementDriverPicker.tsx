import type {ReactElement} from 'react';
import {Avatar, Field, IconTile, RadioRow, RowGroup} from '../../../components';
import {isActiveDriver} from '../../../domain';
import {formatCount} from '../../../formatting';
import {useAppSelector} from '../../../store';
import {selectMembers} from '../../../sync';

interface ReplacementDriverPickerProps {
  driverId: string;
  orderCount: number;
  /** Null is the dispatch board; undefined is no choice yet. */
  value: string | null | undefined;
  onChange: (memberId: string | null) => void;
}

export function ReplacementDriverPicker({
  driverId,
  orderCount,
  value,
  onChange,
}: ReplacementDriverPickerProps): ReactElement {
  const otherDrivers = useAppSelector(selectMembers).filter(
    member => isActiveDriver(member) && member.id !== driverId,
  );
  return (
    <Field
      label={`Who takes their ${formatCount(orderCount, 'open order')}?`}
      hint="Collect any parcels they already have.">
      <RowGroup>
        {otherDrivers.map(({id, name}) => (
          <RadioRow
            key={id}
            title={name}
            leading={<Avatar name={name} />}
            isChecked={value === id}
            onPress={() => onChange(id)}
          />
        ))}
        <RadioRow
          title="Nobody yet"
          subtitle="Assign them later in Dispatch"
          leading={<IconTile icon="truck-outline" tone="neutral" isRound />}
          isChecked={value === null}
          onPress={() => onChange(null)}
        />
      </RowGroup>
    </Field>
  );
}
