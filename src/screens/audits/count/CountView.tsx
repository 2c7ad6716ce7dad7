import {useState, type ReactElement} from 'react';
import {Button, Row, Screen, Sheet} from '../../../components';
import {ProductSearchList} from '../../components/products/ProductSearchList';
import {CountList} from './CountList';
import {CountRow} from './CountRow';
import {CountScanner} from './CountScanner';
import {CountSheet} from './CountSheet';
import {CountTotals} from './CountTotals';

interface CountViewProps {
  auditId: string;
  /** Products that are listed first, whether or not they have a count. */
  requestedIds: string[];
  onReview: () => void;
  onCountCleared: (productId: string) => void;
}

/** Selects no counts, so that a scan re-renders only the parts that select what it changed. */
export function CountView({
  auditId,
  requestedIds,
  onReview,
  onCountCleared,
}: CountViewProps): ReactElement {
  const [isSearching, setIsSearching] = useState(false);
  const [editedProductId, setEditedProductId] = useState<string | null>(null);

  const editFoundProduct = (productId: string) => {
    setIsSearching(false);
    setEditedProductId(productId);
  };

  return (
    <Screen
      title="Stock audit"
      layout="fixed"
      footer={
        <Row>
          <Button
            label="Find product"
            icon="magnify"
            variant="secondary"
            onPress={() => setIsSearching(true)}
          />
          <Button label="Summary" fill onPress={onReview} />
        </Row>
      }>
      <CountScanner
        auditId={auditId}
        isEditing={editedProductId !== null}
        onEdit={setEditedProductId}
      />
      <CountTotals auditId={auditId} />
      <CountList auditId={auditId} requestedIds={requestedIds} onEdit={setEditedProductId} />
      <Sheet
        isOpen={isSearching}
        title="Find product"
        layout="fixed"
        onClose={() => setIsSearching(false)}>
        <ProductSearchList
          renderRow={({id}) => (
            <CountRow auditId={auditId} productId={id} onEdit={editFoundProduct} />
          )}
        />
      </Sheet>
      {editedProductId !== null && (
        <CountSheet
          auditId={auditId}
          productId={editedProductId}
          onCleared={onCountCleared}
          onClose={() => setEditedProductId(null)}
        />
      )}
    </Screen>
  );
}
