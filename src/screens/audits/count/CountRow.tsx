import {memo} from 'react';
import {Tag, Text} from '../../../components';
import {selectAuditCount} from '../../../features/audits/auditSelectors';
import {formatNumber} from '../../../formatting';
import {useAppSelector} from '../../../store';
import {ShelfRow} from '../../components/products/ShelfRow';

interface CountRowProps {
  auditId: string;
  productId: string;
  onEdit: (productId: string) => void;
}

export const CountRow = memo(({auditId, productId, onEdit}: CountRowProps) => {
  const counted = useAppSelector(state => selectAuditCount(state, auditId, productId)?.counted);
  return (
    <ShelfRow
      productId={productId}
      trailing={
        counted === undefined ? (
          <Tag label="To count" />
        ) : (
          <Text variant="heading">{formatNumber(counted)}</Text>
        )
      }
      accessibilityHint="Edits the count"
      onPress={() => onEdit(productId)}
    />
  );
});
