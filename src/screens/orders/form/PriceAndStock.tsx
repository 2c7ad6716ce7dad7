import type {ReactElement} from 'react';
import type {Product} from '../../../domain';
import {useFormatter} from '../../../features/business/useFormatter';
import {getStockWarning} from '../../../features/orders/stockWarning';
import {formatNumber, joinDetails} from '../../../formatting';
import {LineDetails} from '../components/LineDetails';

interface PriceAndStockProps {
  priceCents: number;
  product: Product | undefined;
  requiredQty: number;
}

export function PriceAndStock({
  priceCents,
  product,
  requiredQty,
}: PriceAndStockProps): ReactElement {
  const {formatMoney} = useFormatter();
  const warning = getStockWarning(product, requiredQty);
  const stockText =
    !warning && product?.is_stock_tracked && `${formatNumber(product.stock)} in stock`;
  return <LineDetails text={joinDetails(formatMoney(priceCents), stockText)} warning={warning} />;
}
