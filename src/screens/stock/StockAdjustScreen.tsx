import {useNavigation} from '@react-navigation/native';
import {FormikProvider} from 'formik';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {
  Button,
  Card,
  ChipRow,
  createOptions,
  Divider,
  Field,
  FormTextField,
  Screen,
  SegmentedControl,
  Stack,
  useDiscardGuard,
} from '../../components';
import {ADJUSTMENT_REASONS, MAX_TEXT_LENGTH, type Product} from '../../domain';
import {DIRECTIONS, setDirection, setReason} from '../../features/catalogue/stockAdjustment';
import type {ScreenProps} from '../../navigation/routes';
import {spacing} from '../../theme';
import {MOVEMENT_APPEARANCE} from '../components/products/movementAppearance';
import {ProductLoader} from '../components/products/ProductLoader';
import {ShelfRow} from '../components/products/ShelfRow';
import {QuantityField} from './QuantityField';
import {StockPreview} from './StockPreview';
import {useAdjustmentForm} from './useAdjustmentForm';

const TITLE = 'Adjust stock';
const DIRECTION_OPTIONS = createOptions(DIRECTIONS, {add: 'Add', remove: 'Remove'});
const REASON_OPTIONS = ADJUSTMENT_REASONS.map(value => ({
  value,
  label: MOVEMENT_APPEARANCE[value].label,
}));

export function StockAdjustScreen({route}: ScreenProps<'StockAdjust'>): ReactElement {
  return (
    <ProductLoader productId={route.params.productId} title={TITLE}>
      {product => <AdjustmentForm product={product} />}
    </ProductLoader>
  );
}

function AdjustmentForm({product}: {product: Product}): ReactElement {
  const navigation = useNavigation();
  const form = useAdjustmentForm(product, closeForm);
  const {values, setValues} = form;
  const {discardSheet, allowLeaving} = useDiscardGuard(values.qty !== '' || values.note !== '');

  function closeForm(): void {
    allowLeaving();
    navigation.goBack();
  }

  return (
    <FormikProvider value={form}>
      <Screen
        title={TITLE}
        leading="close"
        footer={<Button label={`Save as ${values.reason}`} onPress={form.submitForm} />}>
        <Card style={styles.productCard}>
          <Stack gap="none">
            <ShelfRow productId={product.id} />
            <Divider />
          </Stack>
          <StockPreview product={product} />
        </Card>
        <Card>
          <SegmentedControl
            label="Direction"
            options={DIRECTION_OPTIONS}
            value={values.direction}
            onChange={direction => setValues(setDirection(values, direction))}
          />
          <QuantityField />
          <Field label="Reason">
            <ChipRow
              label="Reason"
              options={REASON_OPTIONS}
              value={values.reason}
              onChange={reason => setValues(setReason(values, reason))}
              wrap
            />
          </Field>
          <FormTextField
            name="note"
            label="Note"
            placeholder="Optional"
            returnKeyType="done"
            maxLength={MAX_TEXT_LENGTH}
          />
        </Card>
        {discardSheet}
      </Screen>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({productCard: {paddingTop: spacing.xs}});
