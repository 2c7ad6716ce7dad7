import {useFormikContext} from 'formik';
import type {ReactElement} from 'react';
import type {Product} from '../../domain';
import {getAdjustmentDelta, type AdjustmentValues} from '../../features/catalogue/stockAdjustment';
import {formatDelta, formatNumber} from '../../formatting';
import {FigureRow} from '../components/FigureRow';
import {useFrozenValue} from '../components/useFrozenValue';

export function StockPreview({product}: {product: Product}): ReactElement {
  const {values, isSubmitting} = useFormikContext<AdjustmentValues>();
  const {stock} = useFrozenValue(product, isSubmitting);
  const delta = getAdjustmentDelta(values);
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
