import {useFormikContext} from 'formik';
import type {ReactElement} from 'react';
import {Chip, ChipGroup, FormTextField, Icon, Stack} from '../../components';
import {getAdjustmentDelta, type AdjustmentValues} from '../../features/catalogue/stockAdjustment';
import {formatDelta} from '../../formatting';

/** One unit, and the usual case sizes. */
const QTY_STEPS = [1, 6, 12, 24];

export function QuantityField(): ReactElement {
  const {values, setFieldValue} = useFormikContext<AdjustmentValues>();
  const isAdding = values.direction === 'add';
  const qty = Math.abs(getAdjustmentDelta(values));
  return (
    <Stack gap="xs">
      <FormTextField
        name="qty"
        label="Quantity"
        placeholder="0"
        keyboardType="number-pad"
        returnKeyType="done"
        selectTextOnFocus
        leading={
          <Icon
            name={isAdding ? 'plus' : 'minus'}
            size={18}
            color={isAdding ? 'success' : 'danger'}
          />
        }
      />
      <ChipGroup>
        {QTY_STEPS.map(step => (
          <Chip
            key={step}
            label={formatDelta(isAdding ? step : -step)}
            onPress={() => setFieldValue('qty', String(qty + step))}
          />
        ))}
      </ChipGroup>
    </Stack>
  );
}
