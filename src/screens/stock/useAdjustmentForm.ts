import {useFormik, type FormikErrors, type FormikProps} from 'formik';
import {useToast} from '../../components';
import {MAX_STOCK_QTY, type Product} from '../../domain';
import {
  buildAdjustment,
  getAdjustmentDelta,
  INITIAL_ADJUSTMENT,
  type AdjustmentValues,
} from '../../features/catalogue/stockAdjustment';
import {formatNumber} from '../../formatting';
import {useQueueChange} from '../../sync/hooks';

function validateAdjustment(values: AdjustmentValues): FormikErrors<AdjustmentValues> {
  return getAdjustmentDelta(values) === 0
    ? {qty: `Enter a quantity from 1 to ${formatNumber(MAX_STOCK_QTY)}`}
    : {};
}

export function useAdjustmentForm(
  product: Product,
  onSaved: () => void,
): FormikProps<AdjustmentValues> {
  const queueChange = useQueueChange();
  const showToast = useToast();
  return useFormik({
    initialValues: INITIAL_ADJUSTMENT,
    validate: validateAdjustment,
    onSubmit: async values => {
      const delta = getAdjustmentDelta(values);
      if (await queueChange(buildAdjustment(product.id, delta, values.reason, values.note))) {
        onSaved();
        showToast(`Stock is now ${formatNumber(product.stock + delta)}`, {tone: 'success'});
      }
    },
  });
}
