import {formatGroupedAmount, type Business} from '../../../domain';
import {formatDay} from '../../../formatting';
import type {PrintBlock, PrintDocument} from '../../../printing';
import {formatPrintedDateTime, formatPrintedMoney} from '../../../printing/documents/orderBlocks';
import type {DayClose} from '../../../services/generatedApi';
import {listDayCloseSections, listTotalRows, type DayCloseRow} from './dayCloseSections';

/** `loadedAt` is when the server supplied the figures. */
export function createDayCloseDocument(
  dayClose: DayClose,
  business: Business,
  loadedAt: string,
): PrintDocument {
  const {currency} = business;
  const formatAmount = (cents: number) => formatGroupedAmount(cents, currency);
  const createRowBlocks = ({label, cents, detail}: DayCloseRow): PrintBlock[] => [
    {type: 'pair', label, value: formatAmount(cents)},
    {type: 'text', prefix: '  ', text: detail ?? null},
  ];
  const sectionBlocks = listDayCloseSections(dayClose, formatAmount).flatMap(
    ({title, rows, emptyText = null}): PrintBlock[] => [
      {type: 'divider'},
      {type: 'text', text: title.toUpperCase(), isBold: true},
      {type: 'text', text: rows.length === 0 ? emptyText : null},
      ...rows.flatMap(createRowBlocks),
    ],
  );

  return [
    {type: 'text', text: business.name, align: 'center', isBold: true},
    {type: 'divider'},
    {type: 'pair', label: 'DAY CLOSE', value: formatDay(dayClose.period.first_day), isBold: true},
    {type: 'text', text: `As of ${formatPrintedDateTime(loadedAt, business)}`},
    {type: 'divider'},
    ...listTotalRows(dayClose).flatMap(createRowBlocks),
    {
      type: 'pair',
      label: 'NET TAKINGS',
      value: formatPrintedMoney(dayClose.takings.net_cents, currency),
      isBold: true,
    },
    ...sectionBlocks,
  ];
}
