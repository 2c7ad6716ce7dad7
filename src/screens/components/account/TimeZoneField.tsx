import type {ReactElement} from 'react';
import {ErrorState, SkeletonList} from '../../../components';
import {getErrorText} from '../../../services/errorText';
import {useListTimeZonesQuery} from '../../../services/generatedApi';
import {SearchableSelectField} from '../forms/SearchableSelectField';

export function formatTimeZone(name: string): string {
  return name.replace(/_/g, ' ');
}

export function TimeZoneField(): ReactElement {
  const {data, error, refetch} = useListTimeZonesQuery();
  return (
    <SearchableSelectField
      name="time_zone"
      label="Time zone"
      hint="Decides when your day starts, on Home and in reports."
      searchPlaceholder="Search by city"
      values={data?.time_zones ?? []}
      getValueLabel={formatTimeZone}
      fallback={
        !data &&
        (error ? <ErrorState message={getErrorText(error)} onRetry={refetch} /> : <SkeletonList />)
      }
    />
  );
}
