import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {
  Button,
  Card,
  Divider,
  Sheet,
  TextField,
  useToast,
  type SheetControlProps,
} from '../../../components';
import {MAX_NAME_LENGTH} from '../../../domain';
import {saveStockReceipt} from '../../../features/catalogue/saveStockReceipt';
import {setStockReceiptNote} from '../../../features/catalogue/stockReceiptSlice';
import {countUnits} from '../../../features/orders/unitCount';
import {formatCount, formatNumber} from '../../../formatting';
import {useAppDispatch, useAppSelector} from '../../../store';
import {useErrorToast} from '../../../sync/hooks';
import {FigureRow} from '../../components/FigureRow';
import {useFrozenValue} from '../../components/useFrozenValue';

export function SaveReceiptSheet(sheetProps: SheetControlProps): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const showToast = useToast();
  const [isSaving, setIsSaving] = useState(false);
  const storedReceipt = useAppSelector(state => state.stockReceipt);
  const receipt = useFrozenValue(storedReceipt, isSaving);
  const unitCount = countUnits(receipt.lines);

  const closeScreen = () => {
    navigation.goBack();
    showToast(`${formatCount(unitCount, 'item')} added to stock`, {tone: 'success'});
  };
  const saveReceipt = () => {
    setIsSaving(true);
    return dispatch(saveStockReceipt()).then(closeScreen, error => {
      setIsSaving(false);
      showError(error);
    });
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
            {
              label: receipt.lines.length === 1 ? 'Product' : 'Products',
              value: formatNumber(receipt.lines.length),
            },
            {
              label: unitCount === 1 ? 'Item' : 'Items',
              value: formatNumber(unitCount),
              color: 'success',
            },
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
