import type {ReactElement} from 'react';

import {Icon, IconTile, ListRow, STATUS_APPEARANCE, type IconName} from '../../../components';
import type {QueuedChangeType} from '../../../domain';
import {useFormatter} from '../../../features/business/useFormatter';
import {describeChange} from '../../../features/pendingChanges';
import {useAppSelector} from '../../../store';
import type {PendingChange} from '../../../sync';

const ICONS_BY_CHANGE_TYPE: Record<Exclude<QueuedChangeType, 'order.transition'>, IconName> = {
  'product.create': 'tag-plus-outline',
  'product.update': 'tag-edit-outline',
  'product.link_barcode': 'barcode',
  'stock.adjust': 'plus-minus-variant',
  'order.create': 'receipt-text-plus-outline',
  'order.update': 'pencil-outline',
  'order.return': 'keyboard-return',
  'order.pack': 'barcode-scan',
  'order.unpack': 'package-variant',
  'order.proof': 'draw-pen',
  'order.dismiss_alert': 'bell-check-outline',
  'payment.record': 'cash',
  'cash.hand_in': 'hand-coin-outline',
  'audit.start': 'clipboard-list-outline',
  'audit.apply': 'clipboard-check-outline',
  'audit.discard': 'clipboard-remove-outline',
  'audit.count': 'counter',
  'audit.count_zero': 'counter',
  'audit.reset_count': 'restart',
};

interface WaitingRowProps {
  icon: IconName;
  title: string;
  subtitle: string;
}

export function WaitingRow({icon, ...text}: WaitingRowProps): ReactElement {
  return (
    <ListRow
      {...text}
      accessible
      leading={<IconTile icon={icon} />}
      trailing={<Icon name="clock-outline" color="muted" />}
    />
  );
}

export function WaitingChangeRow({change}: {change: PendingChange}): ReactElement {
  const {formatDateTime} = useFormatter();
  const title = useAppSelector(state => describeChange(state, change));
  const {payload} = change;
  const icon =
    payload.type === 'order.transition'
      ? STATUS_APPEARANCE[payload.to_status].icon
      : ICONS_BY_CHANGE_TYPE[payload.type];
  return <WaitingRow icon={icon} title={title} subtitle={formatDateTime(change.created_at)} />;
}
