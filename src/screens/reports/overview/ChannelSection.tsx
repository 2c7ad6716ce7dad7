import type {ReactElement} from 'react';
import {CHANNEL_ICONS, IconTile, RowGroup, SectionHeader} from '../../../components';
import {CHANNEL_LABELS, formatCount} from '../../../formatting';
import type {SalesReport} from '../../../services/generatedApi';
import {useOpenPeriodOrders} from '../useOpenPeriodOrders';
import {BreakdownRow} from './BreakdownRow';

export function ChannelSection({report}: {report: SalesReport}): ReactElement | null {
  const openOrders = useOpenPeriodOrders(report.current.period);
  if (report.channels.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Sales by channel" />
      <RowGroup>
        {report.channels.map(({channel, current, previous}) => (
          <BreakdownRow
            key={channel}
            title={CHANNEL_LABELS[channel]}
            detail={formatCount(current.order_count, 'order')}
            leading={<IconTile icon={CHANNEL_ICONS[channel]} />}
            cents={current.sales_cents}
            previousCents={previous.sales_cents}
            maxCents={report.current.totals.sales_cents}
            onPress={() => openOrders(`${CHANNEL_LABELS[channel]} orders`, {channel})}
          />
        ))}
      </RowGroup>
    </>
  );
}
