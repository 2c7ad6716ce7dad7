import {FormikProvider, useFormik} from 'formik';
import Joi from 'joi';
import type {ReactElement} from 'react';
import {
  Button,
  createAmountSchema,
  createValidator,
  FormMoneyField,
  Row,
  Sheet,
} from '../../../components';
import {formatPlainAmount, parseAmount} from '../../../domain';
import {useFormatter} from '../../../features/business/useFormatter';
import type {DraftLine} from '../../../features/orders/form/draftLines';

interface LinePriceSheetProps {
  line: DraftLine;
  onChange: (line: DraftLine) => void;
  onRemove: (line: DraftLine) => void;
  onClose: () => void;
}

export function LinePriceSheet({
  line,
  onChange,
  onRemove,
  onClose,
}: LinePriceSheetProps): ReactElement {
  const {currency} = useFormatter();
  const form = useFormik({
    initialValues: {price: formatPlainAmount(line.unit_price_cents, currency)},
    validate: createValidator(Joi.object({price: createAmountSchema(currency)})),
    onSubmit: ({price}: {price: string}) => {
      onChange({...line, unit_price_cents: parseAmount(price, currency) ?? line.unit_price_cents});
      onClose();
    },
  });

  const removeLine = () => {
    onRemove(line);
    onClose();
  };

  return (
    <FormikProvider value={form}>
      <Sheet
        isOpen
        title={line.name}
        onClose={onClose}
        footer={
          <Row>
            <Button label="Remove item" variant="danger" onPress={removeLine} />
            <Button label="Set price" fill onPress={form.submitForm} />
          </Row>
        }>
        <FormMoneyField
          name="price"
          label="Price each"
          hint="Applies to this order only."
          background="surface"
          currency={currency}
          returnKeyType="done"
          onSubmitEditing={form.submitForm}
        />
      </Sheet>
    </FormikProvider>
  );
}
