import type {ReactElement} from 'react';
import {Row, SectionHeader, StatCard, STATUS_APPEARANCE, Text} from '../../../components';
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
  if (current.packed.order_count + previous.packed.order_count === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Typical time from order to" />
      <Row gap="md" align="stretch">
        {STAGES.map(({status, query}) => {
          const {median_seconds: seconds, order_count} = current[status];
          const previousSeconds = previous[status].median_seconds;
          return (
            <StatCard
              key={status}
              {...STATUS_APPEARANCE[status]}
              label={STATUS_LABELS[status]}
              value={seconds === null ? '–' : formatDuration(seconds)}
              onPress={() => openOrders(`${STATUS_LABELS[status]} orders`, query)}>
              {previousSeconds !== null && (
                <Comparison
                  current={seconds}
                  previous={previousSeconds}
                  formatValue={formatDuration}
                  isLowerBetter
                />
              )}
              <Text variant="small" color="muted">
                {formatCount(order_count, 'order')}
              </Text>
            </StatCard>
          );
        })}
      </Row>
    </>
  );
}
