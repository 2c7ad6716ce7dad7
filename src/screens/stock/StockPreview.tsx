import {useFormikContext} from 'formik';
import type {ReactElement} from 'react';
import {getAdjustmentDelta, type AdjustmentValues} from '../../features/catalogue/stockAdjustment';
import {formatDelta, formatNumber} from '../../formatting';
import {FigureRow} from '../components/FigureRow';

export function StockPreview({stock}: {stock: number}): ReactElement {
  const delta = getAdjustmentDelta(useFormikContext<AdjustmentValues>().values);
  const deltaColor = delta > 0 ? 'success' : 'danger';
  const newStock = stock + delta;
  return (
    <FigureRow
      variant="title"
      figures={[
        {label: 'Now', value: formatNumber(stock)},
        {label: 'Change', value: formatDelta(delta), color: delta === 0 ? 'muted' : deltaColor},
        {
          label: 'New stock',
          value: formatNumber(newStock),
          color: newStock < 0 ? 'danger' : 'link',
        },
      ]}
    />
  );
}
