import type {ReactElement, ReactNode} from 'react';
import {Banner, EmptyState, ErrorState, SkeletonList} from '../../../components';
import type {ReportQuery} from '../../../features/reports/useReports';
import {useRefetchOnReturn} from '../../../features/requests/useRefetchOnReturn';
import {getErrorText} from '../../../services/errorText';
import {useAppSelector} from '../../../store';
import {selectIsOnline} from '../../../sync';

interface ReportLoaderProps<Report> {
  query: ReportQuery<Report>;
  skeleton?: ReactElement;
  children: (report: Report) => ReactNode;
}

/** Renders a report once it has loaded, and otherwise its loading, offline or error state. */
export function ReportLoader<Report>({
  query: {currentData, error, isFetching, refetch},
  skeleton = <SkeletonList />,
  children: renderReport,
}: ReportLoaderProps<Report>): ReactElement {
  const isOnline = useAppSelector(selectIsOnline);
  const hasFailed = error !== undefined && !isFetching;
  useRefetchOnReturn(refetch);

  if (currentData) {
    return (
      <>
        {!isOnline && (
          <Banner
            tone="neutral"
            icon="cloud-off-outline"
            message="You're offline, so these figures may be out of date."
          />
        )}
        {isOnline && hasFailed && (
          <Banner
            tone="warning"
            message="These figures didn't refresh."
            action={{label: 'Try again', onPress: refetch}}
          />
        )}
        {renderReport(currentData)}
      </>
    );
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="neutral"
        title="Needs connection"
        message="These figures will load as soon as you're back online."
      />
    );
  }
  return hasFailed ? <ErrorState message={getErrorText(error)} onRetry={refetch} /> : skeleton;
}
