import type {ReactElement} from 'react';
import {sumBy} from '../../../domain';
import {listUncountedProducts} from '../../../features/audits/auditGroups';
import {selectAuditCounts} from '../../../features/audits/auditSelectors';
import {formatCount} from '../../../formatting';
import {useAppSelector} from '../../../store';
import {selectProducts} from '../../../sync';
import {ProgressHeader} from '../../components/ProgressHeader';

export function CountTotals({auditId}: {auditId: string}): ReactElement {
  const counts = useAppSelector(state => selectAuditCounts(state, auditId));
  const products = useAppSelector(selectProducts);
  const unitCount = sumBy(counts, count => count.counted);
  const productCount = counts.length + listUncountedProducts(products, counts).length;
  return (
    <ProgressHeader
      title={`${formatCount(unitCount, 'item')} counted`}
      value={counts.length}
      max={productCount}
      suffix={productCount === 1 ? 'product' : 'products'}
    />
  );
}
