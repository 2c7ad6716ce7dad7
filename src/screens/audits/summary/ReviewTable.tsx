import {useMemo, type ReactElement, type ReactNode} from 'react';
import type {AuditCount} from '../../../domain';
import {listUncountedProducts} from '../../../features/audits/auditGroups';
import {selectProductsByShelf} from '../../../features/catalogue/shelfOrder';
import {useAppSelector} from '../../../store';
import {CountAsZeroButton} from './CountAsZeroButton';
import {listCountFilters} from './summaryFilters';
import {SummaryTable} from './SummaryTable';

interface ReviewTableProps {
  auditId: string;
  counts: AuditCount[];
  notice: ReactNode;
  onEdit: (productId: string) => void;
}

/** The summary of an open audit, which also lists the products that nobody has counted. */
export function ReviewTable({auditId, counts, notice, onEdit}: ReviewTableProps): ReactElement {
  const products = useAppSelector(selectProductsByShelf);

  const filters = useMemo(() => {
    const productIds = listUncountedProducts(products, counts).map(product => product.id);
    return [
      ...listCountFilters(counts),
      {
        label: 'Not counted',
        productIds,
        emptyText: 'Every product has been counted',
        action: <CountAsZeroButton auditId={auditId} productCount={productIds.length} />,
      },
    ];
  }, [auditId, counts, products]);

  return (
    <SummaryTable
      counts={counts}
      filters={filters}
      notice={notice}
      footnote="Expected includes items still on the shelf for orders waiting to be packed. Products you didn't count stay as they are."
      onEdit={onEdit}
    />
  );
}
