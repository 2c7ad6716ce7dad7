import type {ReactElement} from 'react';
import {
  IconTile,
  ListRow,
  RowGroup,
  SectionHeader,
  Stack,
  STATUS_APPEARANCE,
  Text,
  useIsCompactWidth,
} from '../../../components';
import {formatDuration} from '../../../features/reports/formatFigures';
import {formatCount, STATUS_LABELS} from '../../../formatting';
import type {FulfilmentReport, ReportPeriod} from '../../../services/generatedApi';
import {useOpenPeriodOrders} from '../useOpenPeriodOrders';
import {Comparison} from './Comparison';

const STAGES = [
  {status: 'packed', query: {wasPacked: true}},
  {status: 'delivered', query: {wasPacked: true, status: 'delivered'}},
] as const;

interface FulfilmentSectionProps {
  report: FulfilmentReport;
  period: ReportPeriod;
}

export function FulfilmentSection({
  report: {current, previous},
  period,
}: FulfilmentSectionProps): ReactElement | null {
  const openOrders = useOpenPeriodOrders(period);
  const isCompact = useIsCompactWidth();
  if (current.packed.order_count + previous.packed.order_count === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Typical time" />
      <RowGroup>
        {STAGES.map(({status, query}) => {
          const {median_seconds: seconds, order_count} = current[status];
          const previousSeconds = previous[status].median_seconds;
          return (
            <ListRow
              key={status}
              title={`Order to ${status}`}
              subtitle={formatCount(order_count, 'order')}
              leading={!isCompact && <IconTile {...STATUS_APPEARANCE[status]} />}
              trailing={
                <Stack gap="xxs" align="flex-end">
                  <Text variant="subheading">
                    {seconds === null ? '–' : formatDuration(seconds)}
                  </Text>
                  {previousSeconds !== null && (
                    <Comparison
                      current={seconds}
                      previous={previousSeconds}
                      formatValue={formatDuration}
                      isLowerBetter
                    />
                  )}
                </Stack>
              }
              onPress={() => openOrders(`${STATUS_LABELS[status]} orders`, query)}
            />
          );
        })}
      </RowGroup>
    </>
  );
}
