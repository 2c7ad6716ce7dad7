import {useFormikContext} from 'formik';
import {useRef, useState, type ReactElement} from 'react';
import type {TextInput} from 'react-native';
import {
  Button,
  Card,
  FieldError,
  FormMoneyField,
  FormTextField,
  IconTile,
  ListRow,
  Row,
  RowGroup,
  Sheet,
  Stack,
  Text,
} from '../../../components';
import {useFormatter} from '../../../features/business/useFormatter';
import {
  convertToOrderFields,
  type OrderFormValues,
} from '../../../features/orders/form/orderFormValues';
import {formatDay, joinDetails} from '../../../formatting';
import {DateField} from '../../components/forms/DateField';

const TITLE = 'Note, due date and fees';

export function ExtrasSection(): ReactElement {
  const {values, errors} = useFormikContext<OrderFormValues>();
  const {currency, today, formatMoney} = useFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  const {note, due_date, delivery_fee_cents, discount_cents, tax_cents} = convertToOrderFields(
    values,
    currency,
  );
  const error = errors.delivery_fee ?? errors.discount ?? errors.tax ?? errors.note;
  const summary = joinDetails(
    due_date && `Due ${formatDay(due_date, today)}`,
    delivery_fee_cents > 0 && `Delivery ${formatMoney(delivery_fee_cents)}`,
    discount_cents > 0 && `Discount ${formatMoney(discount_cents)}`,
    tax_cents > 0 && `Tax ${formatMoney(tax_cents)}`,
    note,
  );

  return (
    <>
      <RowGroup>
        <ListRow
          title={TITLE}
          subtitle={
            error ? (
              <FieldError message={error} />
            ) : (
              <Text variant="caption" color="muted" numberOfLines={2}>
                {summary || 'Delivery fee, discount and tax'}
              </Text>
            )
          }
          leading={<IconTile icon="note-edit-outline" />}
          hasChevron
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      <Sheet
        isOpen={isSheetOpen}
        title={TITLE}
        onClose={closeSheet}
        footer={<Button label="Done" onPress={closeSheet} />}>
        <ExtraFields />
      </Sheet>
    </>
  );
}

function ExtraFields(): ReactElement {
  const {values, setFieldValue} = useFormikContext<OrderFormValues>();
  const {currency} = useFormatter();
  const discountRef = useRef<TextInput>(null);
  const taxRef = useRef<TextInput>(null);
  return (
    <>
      <Card>
        <FormTextField
          name="note"
          label="Note"
          placeholder="For the packer and the driver"
          multiline
        />
        <DateField
          label="Due date"
          placeholder="No due date"
          value={values.due_date}
          onChange={day => setFieldValue('due_date', day)}
          onClear={() => setFieldValue('due_date', '')}
        />
      </Card>
      <Card>
        <FormMoneyField
          name="delivery_fee"
          label="Delivery fee"
          currency={currency}
          nextFieldRef={discountRef}
        />
        <Row gap="md" align="flex-start">
          <Stack fill>
            <FormMoneyField
              ref={discountRef}
              name="discount"
              label="Discount"
              currency={currency}
              nextFieldRef={taxRef}
            />
          </Stack>
          <Stack fill>
            <FormMoneyField
              ref={taxRef}
              name="tax"
              label="Tax"
              currency={currency}
              returnKeyType="done"
            />
          </Stack>
        </Row>
      </Card>
    </>
  );
}
