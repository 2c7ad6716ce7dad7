import {useState, type ReactElement} from 'react';

import {ChipRow, ErrorState, Screen, SectionHeader, SkeletonList, Text} from '../../components';
import {getRecentRange} from '../../features/business/dayRanges';
import {useFormatter} from '../../features/business/useFormatter';
import {shareExport} from '../../features/imports/shareCsv';
import {getErrorText} from '../../services/errorText';
import {useListExportsQuery} from '../../services/generatedApi';
import {useAppDispatch} from '../../store';
import {useErrorToast} from '../../sync/hooks';
import {ExportCard} from './components/ExportCard';

const PERIOD_OPTIONS = [
  {value: null, label: 'All time'},
  {value: 7, label: '7 days'},
  {value: 30, label: '30 days'},
  {value: 365, label: '1 year'},
];

export function ExportScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const {today} = useFormatter();
  const [dayCount, setDayCount] = useState<number | null>(null);
  const from = dayCount === null ? undefined : getRecentRange(dayCount, today).firstDay;
  const {currentData, error, refetch} = useListExportsQuery({from});

  return (
    <Screen title="Export" onRefresh={refetch}>
      <SectionHeader title="Period" />
      <ChipRow label="Period" options={PERIOD_OPTIONS} value={dayCount} onChange={setDayCount} />
      {!currentData &&
        (error ? (
          <ErrorState message={getErrorText(error)} onRetry={refetch} />
        ) : (
          <SkeletonList rowCount={3} />
        ))}
      {currentData?.exports.map(summary => (
        <ExportCard
          key={summary.kind}
          summary={summary}
          onShare={part =>
            dispatch(shareExport(summary.kind, today, {from, part})).catch(showError)
          }
        />
      ))}
      {currentData && (
        <Text variant="caption" color="muted" align="center">
          CSV files open in Excel, Numbers and Google Sheets. You can edit the product file and
          import it again.
        </Text>
      )}
    </Screen>
  );
}
