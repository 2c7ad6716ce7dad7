import {useState, type ReactElement} from 'react';
import {Button, ConfirmSheet, Icon, Row, Screen, Sheet} from '../../../components';
import {clearStockReceipt} from '../../../features/catalogue/stockReceiptSlice';
import {useAppDispatch, useAppSelector} from '../../../store';
import {ProductSearchList} from '../../components/products/ProductSearchList';
import {ShelfRow} from '../../components/products/ShelfRow';
import {ReceivedList} from './ReceivedList';
import {ReceivedQuantitySheet} from './ReceivedQuantitySheet';
import {ReceiveScanner} from './ReceiveScanner';
import {SaveReceiptSheet} from './SaveReceiptSheet';

export function ReceiveStockScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const hasLines = useAppSelector(state => state.stockReceipt.lines.length > 0);
  const [openSheet, setOpenSheet] = useState<'search' | 'save' | 'clear'>();
  const [editedProductId, setEditedProductId] = useState<string | null>(null);
  const closeSheet = () => setOpenSheet(undefined);

  const editFoundProduct = (productId: string) => {
    closeSheet();
    setEditedProductId(productId);
  };
  const clearLines = () => {
    dispatch(clearStockReceipt());
    closeSheet();
  };

  return (
    <Screen
      title="Receive stock"
      layout="fixed"
      footer={
        <Row>
          <Button
            label="Find product"
            icon="magnify"
            variant="secondary"
            onPress={() => setOpenSheet('search')}
          />
          <Button
            label="Finish"
            fill
            disabledReason={hasLines ? null : 'Add an item'}
            onPress={() => setOpenSheet('save')}
          />
        </Row>
      }>
      <ReceiveScanner onEdit={setEditedProductId} />
      <ReceivedList onEdit={setEditedProductId} onClear={() => setOpenSheet('clear')} />
      <Sheet
        isOpen={openSheet === 'search'}
        title="Find product"
        layout="fixed"
        onClose={closeSheet}>
        <ProductSearchList
          renderRow={({id}) => (
            <ShelfRow
              productId={id}
              trailing={<Icon name="plus-circle-outline" color="link" />}
              onPress={() => editFoundProduct(id)}
            />
          )}
        />
      </Sheet>
      {editedProductId !== null && (
        <ReceivedQuantitySheet
          productId={editedProductId}
          onClose={() => setEditedProductId(null)}
        />
      )}
      <SaveReceiptSheet isOpen={openSheet === 'save'} onClose={closeSheet} />
      <ConfirmSheet
        isOpen={openSheet === 'clear'}
        title="Clear this delivery?"
        message="What you scanned is removed from the list. Stock doesn't change."
        confirmLabel="Clear delivery"
        isDestructive
        onConfirm={clearLines}
        onClose={closeSheet}
      />
    </Screen>
  );
}
