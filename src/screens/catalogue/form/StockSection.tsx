import {useFormikContext} from 'formik';
import {useRef, type ReactElement} from 'react';
import type {TextInput} from 'react-native';
import {Banner, Card, Divider, FormTextField, Row, Stack} from '../../../components';
import type {ProductFormValues} from '../../../features/catalogue/productFormValues';
import {formatDelta} from '../../../formatting';
import {SwitchRow} from './SwitchRow';

const NUMBER_FIELD_PROPS = {
  placeholder: '0',
  keyboardType: 'number-pad',
  selectTextOnFocus: true,
} as const;

export function StockSection({isNew}: {isNew: boolean}): ReactElement {
  const {values, initialValues, errors, setValues, setFieldValue} =
    useFormikContext<ProductFormValues>();
  const thresholdRef = useRef<TextInput>(null);
  const correction = isNew || errors.stock ? 0 : Number(values.stock) - Number(initialValues.stock);

  // Hidden fields are reset, so that they neither block saving nor change stock unseen.
  const setTracking = (is_stock_tracked: boolean) => {
    const {stock, low_stock_threshold} = initialValues;
    setValues({...values, is_stock_tracked, stock, low_stock_threshold});
  };

  return (
    <Card>
      <SwitchRow
        label="Track stock"
        description="Turn off for made-to-order goods"
        value={values.is_stock_tracked}
        onChange={setTracking}
      />
      {values.is_stock_tracked && (
        <Row gap="md" align="flex-start">
          <Stack fill>
            <FormTextField
              {...NUMBER_FIELD_PROPS}
              name="stock"
              label="In stock"
              nextFieldRef={thresholdRef}
            />
          </Stack>
          <Stack fill>
            <FormTextField
              {...NUMBER_FIELD_PROPS}
              ref={thresholdRef}
              name="low_stock_threshold"
              label="Low stock at"
            />
          </Stack>
        </Row>
      )}
      {Boolean(correction) && (
        <Banner message={`Saving records a correction of ${formatDelta(correction)}.`} />
      )}
      <Divider />
      <SwitchRow
        label="Available to sell"
        description="When off, orders for it can't be confirmed"
        value={values.available}
        onChange={available => setFieldValue('available', available)}
      />
    </Card>
  );
}
