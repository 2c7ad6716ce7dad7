// The screen and the printout both render these sections, so they cannot differ.
import {PAYMENT_METHOD_ICONS, type IconName} from '../../../components';
import type {HistoryQuery} from '../../../features/orders/orderHistory';
import {formatCount, PAYMENT_METHOD_LABELS} from '../../../formatting';
import type {DayClose, Takings} from '../../../services/generatedApi';
import type {Tone} from '../../../theme';

export interface DayCloseRow {
  label: string;
  cents: number;
  detail?: string;
  /** Omitted for a member, whose row shows an avatar. */
  icon?: IconName;
  tone?: Tone;
  /** What the row opens: the orders behind it, or the drivers' cash. */
  target?: HistoryQuery | 'cash';
}

interface DayCloseSection {
  title: string;
  rows: DayCloseRow[];
  /** Shown when `rows` is empty. */
  emptyText?: string;
}

type FormatAmount = (cents: number) => string;

function describeTakings(
  takings: Takings,
  formatAmount: FormatAmount,
): Pick<DayCloseRow, 'cents' | 'detail'> {
  const parts = [
    takings.payment_count > 0 && formatCount(takings.payment_count, 'payment'),
    takings.refund_count > 0 && `${formatAmount(takings.refunded_cents)} refunded`,
  ];
  return {cents: takings.net_cents, detail: parts.filter(Boolean).join(', ')};
}

function listTillRows({cash}: DayClose, formatAmount: FormatAmount): DayCloseRow[] {
  const difference = cash.hand_in_difference_cents;
  const rows: DayCloseRow[] = [
    {
      label: 'Added to the till',
      cents: cash.till_cents,
      detail:
        cash.handed_in_cents > 0 ? `${formatAmount(cash.handed_in_cents)} from drivers` : undefined,
      icon: 'cash-register',
      tone: 'success',
    },
    {
      label: difference < 0 ? 'Hand-ins were short' : 'Hand-ins were over',
      cents: difference,
      icon: 'scale-unbalanced',
      tone: 'warning',
      target: 'cash',
    },
  ];
  return rows.filter(row => row.cents !== 0);
}

function listUnpaidRows({period, unpaid}: DayClose): DayCloseRow[] {
  const groups = [
    {
      label: 'From this day',
      ...unpaid.same_day,
      createdFrom: period.starts_at,
      createdTo: period.ends_at,
    },
    {
      label: 'From earlier days',
      ...unpaid.earlier,
      createdFrom: undefined,
      createdTo: period.starts_at,
    },
  ];
  return groups
    .filter(group => group.order_count > 0)
    .map(({label, order_count, amount_due_cents, ...bounds}) => ({
      label,
      cents: amount_due_cents,
      detail: formatCount(order_count, 'order'),
      icon: 'clock-alert-outline',
      tone: 'warning',
      target: {unpaid: true, ...bounds},
    }));
}

export function listTotalRows({takings}: DayClose): DayCloseRow[] {
  return [
    {
      label: 'Payments',
      cents: takings.taken_cents,
      detail: formatCount(takings.payment_count, 'payment'),
      icon: 'arrow-bottom-left',
      tone: 'success',
      target: {activity: 'received_payment'},
    },
    {
      label: 'Refunds',
      cents: takings.net_cents - takings.taken_cents,
      detail: formatCount(takings.refund_count, 'refund'),
      icon: 'arrow-top-right',
      tone: takings.refund_count > 0 ? 'danger' : 'neutral',
      target: {activity: 'refund'},
    },
  ];
}

export function listDayCloseSections(
  dayClose: DayClose,
  formatAmount: FormatAmount,
): DayCloseSection[] {
  const sections: DayCloseSection[] = [
    {
      title: 'By payment method',
      rows: dayClose.methods.map(({method, takings}) => ({
        label: PAYMENT_METHOD_LABELS[method],
        ...describeTakings(takings, formatAmount),
        icon: PAYMENT_METHOD_ICONS[method],
        target: {activity: 'payment', activityMethod: method},
      })),
    },
    {
      title: 'By team member',
      rows: dayClose.members.map(({member_id, name, takings}) => ({
        label: name ?? 'Sales channels',
        ...describeTakings(takings, formatAmount),
        icon: member_id === null ? 'storefront-outline' : undefined,
        target: {activity: 'payment', activityMemberId: member_id ?? 'none'},
      })),
    },
    {title: 'Cash in the till', rows: listTillRows(dayClose, formatAmount)},
    {
      title: 'Cash still with drivers',
      emptyText: 'No driver holds cash',
      rows: dayClose.drivers.map(({name, cash_in_hand_cents}) => ({
        label: name,
        cents: cash_in_hand_cents,
        target: 'cash',
      })),
    },
    {title: 'Orders still unpaid', emptyText: 'Nothing is owed', rows: listUnpaidRows(dayClose)},
  ];
  return sections.filter(({rows, emptyText}) => rows.length > 0 || emptyText);
}
