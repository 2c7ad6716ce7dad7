import {FormikProvider, useFormik} from 'formik';
import Joi from 'joi';
import {useState, type ReactElement} from 'react';
import {
  Button,
  createIntegerSchema,
  createOptions,
  createValidator,
  Row,
  SegmentedControl,
  Sheet,
  Text,
} from '../../../components';
import {MAX_STOCK_QTY} from '../../../domain';
import {buildCountReset} from '../../../features/audits/auditActions';
import {selectAuditCount} from '../../../features/audits/auditSelectors';
import {buildTypedCount, COUNT_MODES, type CountMode} from '../../../features/audits/typedCount';
import {formatShelf} from '../../../features/catalogue/shelfOrder';
import {formatNumber, joinDetails} from '../../../formatting';
import {useAppSelector, useAppStore} from '../../../store';
import {selectProductById} from '../../../sync';
import {useQueueChange} from '../../../sync/hooks';
import {SheetQuantityField} from '../../components/forms/SheetQuantityField';

const MODE_OPTIONS = createOptions(COUNT_MODES, {edit: 'Edit', add: 'Add', recount: 'Recount'});

const FIELD_TEXTS: Record<CountMode, {label: string; hint: string}> = {
  edit: {label: 'Counted', hint: 'The total from every phone.'},
  add: {label: 'Found elsewhere', hint: 'Added to what has been counted.'},
  recount: {label: 'On the shelf now', hint: 'Starts this product again, on every phone.'},
};

const validate = createValidator<{qty: string}>(
  Joi.object({
    qty: createIntegerSchema(0, MAX_STOCK_QTY).messages({
      '*': `Enter a count from 0 to ${formatNumber(MAX_STOCK_QTY)}`,
    }),
  }),
);

interface CountSheetProps {
  auditId: string;
  productId: string;
  onCleared: (productId: string) => void;
  onClose: () => void;
}

export function CountSheet({
  auditId,
  productId,
  onCleared,
  onClose,
}: CountSheetProps): ReactElement {
  const store = useAppStore();
  const queueChange = useQueueChange();
  const product = useAppSelector(state => selectProductById(state, productId));
  // Read once, so that units which another phone adds while the sheet is open are kept.
  const [count] = useState(() => selectAuditCount(store.getState(), auditId, productId));
  const [mode, setMode] = useState<CountMode>('edit');
  const countedText = String(count?.counted ?? '');

  const form = useFormik({
    initialValues: {qty: countedText},
    validate,
    onSubmit: async ({qty}) => {
      const input = {mode, qty: Number(qty), shownQty: count?.counted ?? 0};
      if (await queueChange(buildTypedCount(auditId, productId, input))) {
        onClose();
      }
    },
  });

  const changeMode = (nextMode: CountMode) => {
    setMode(nextMode);
    form.resetForm({values: {qty: nextMode === 'edit' ? countedText : ''}});
  };

  const clearCount = async () => {
    if (await queueChange(buildCountReset(auditId, productId))) {
      onClose();
      onCleared(productId);
    }
  };

  return (
    <FormikProvider value={form}>
      <Sheet
        isOpen
        title={product?.name ?? 'Enter count'}
        onClose={onClose}
        footer={
          <Row>
            {mode === 'recount' && (
              <Button label="Clear and scan" variant="secondary" onPress={clearCount} />
            )}
            <Button label="Save count" fill onPress={form.submitForm} />
          </Row>
        }>
        <Text variant="caption" color="muted">
          {joinDetails(
            formatShelf(product),
            product?.sku,
            count && `${formatNumber(count.counted)} counted so far`,
          )}
        </Text>
        {count && (
          <SegmentedControl
            label="Kind of change"
            options={MODE_OPTIONS}
            value={mode}
            onChange={changeMode}
          />
        )}
        <SheetQuantityField {...(count ? FIELD_TEXTS[mode] : {label: 'Counted'})} />
      </Sheet>
    </FormikProvider>
  );
}
