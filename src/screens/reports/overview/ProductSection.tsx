import {useState, type ReactElement} from 'react';
import {RowGroup, SectionHeader} from '../../../components';
import {ProductPhoto} from '../../../features/photos';
import {formatNumber} from '../../../formatting';
import type {ProductReport, ReportPeriod} from '../../../services/generatedApi';
import {useOpenPeriodOrders} from '../useOpenPeriodOrders';
import {BreakdownRow} from './BreakdownRow';

const COLLAPSED_PRODUCT_COUNT = 5;

interface ProductSectionProps {
  report: ProductReport;
  period: ReportPeriod;
}

export function ProductSection({
  report: {products},
  period,
}: ProductSectionProps): ReactElement | null {
  const openOrders = useOpenPeriodOrders(period);
  const [isExpanded, setIsExpanded] = useState(false);
  const [topProduct] = products;
  if (!topProduct) {
    return null;
  }

  const visibleProducts = isExpanded ? products : products.slice(0, COLLAPSED_PRODUCT_COUNT);
  const toggleAction = {
    label: isExpanded ? 'Show fewer' : `Show top ${products.length}`,
    onPress: () => setIsExpanded(!isExpanded),
  };

  return (
    <>
      <SectionHeader
        title="Top products"
        action={products.length > COLLAPSED_PRODUCT_COUNT ? toggleAction : undefined}
      />
      <RowGroup>
        {visibleProducts.map(({product_id, name, current, previous}) => (
          <BreakdownRow
            key={product_id}
            title={name}
            detail={`${formatNumber(current.sold_qty)} sold`}
            leading={<ProductPhoto productId={product_id} name={name} size={40} />}
            cents={current.sales_cents}
            previousCents={previous.sales_cents}
            maxCents={topProduct.current.sales_cents}
            onPress={() => openOrders(name, {productId: product_id, sold: true})}
          />
        ))}
      </RowGroup>
    </>
  );
}
