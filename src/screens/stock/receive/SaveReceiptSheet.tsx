import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {
  Button,
  Card,
  Divider,
  Sheet,
  TextField,
  useToast,
  type SheetControlProps,
} from '../../../components';
import {MAX_NAME_LENGTH, sumBy} from '../../../domain';
import {buildReceiptAdjustments} from '../../../features/catalogue/stockAdjustment';
import {
  clearStockReceipt,
  setStockReceiptNote,
} from '../../../features/catalogue/stockReceiptSlice';
import {formatCount, formatNumber} from '../../../formatting';
import {useAppDispatch, useAppSelector} from '../../../store';
import {useQueueChange} from '../../../sync/hooks';
import {FigureRow} from '../../components/FigureRow';

export function SaveReceiptSheet(sheetProps: SheetControlProps): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const queueChange = useQueueChange();
  const showToast = useToast();
  const receipt = useAppSelector(state => state.stockReceipt);
  const unitCount = sumBy(receipt.lines, line => line.qty);

  const saveReceipt = async () => {
    if (await queueChange(buildReceiptAdjustments(receipt))) {
      dispatch(clearStockReceipt());
      navigation.goBack();
      showToast(`${formatCount(unitCount, 'item')} added to stock`, {tone: 'success'});
    }
  };

  return (
    <Sheet
      {...sheetProps}
      title="Finish this delivery"
      footer={<Button label="Add to stock" onPress={saveReceipt} />}>
      <Card>
        <FigureRow
          variant="title"
          figures={[
            {label: 'Products', value: formatNumber(receipt.lines.length)},
            {label: 'Items', value: formatNumber(unitCount), color: 'success'},
          ]}
        />
        <Divider />
        <TextField
          label="Supplier or delivery note"
          placeholder="Optional"
          hint="Shown in each product's stock history."
          value={receipt.note}
          maxLength={MAX_NAME_LENGTH}
          returnKeyType="done"
          onChangeText={note => dispatch(setStockReceiptNote(note))}
        />
      </Card>
    </Sheet>
  );
}
