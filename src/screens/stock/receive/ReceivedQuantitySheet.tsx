import {FormikProvider, useFormik} from 'formik';
import Joi from 'joi';
import type {ReactElement} from 'react';
import {Button, createIntegerSchema, createValidator, Row, Sheet} from '../../../components';
import {MAX_STOCK_QTY} from '../../../domain';
import {selectReceivedQty, setReceivedQty} from '../../../features/catalogue/stockReceiptSlice';
import {useAppDispatch, useAppSelector} from '../../../store';
import {selectProductById} from '../../../sync';
import {SheetQuantityField} from '../../components/forms/SheetQuantityField';

const validate = createValidator<{qty: string}>(
  Joi.object({qty: createIntegerSchema(0, MAX_STOCK_QTY)}),
);

interface ReceivedQuantitySheetProps {
  productId: string;
  onClose: () => void;
}

export function ReceivedQuantitySheet({
  productId,
  onClose,
}: ReceivedQuantitySheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const name = useAppSelector(state => selectProductById(state, productId)?.name);
  const receivedQty = useAppSelector(state => selectReceivedQty(state, productId));

  const saveQty = (qty: number) => {
    dispatch(setReceivedQty({productId, qty}));
    onClose();
  };
  const form = useFormik({
    initialValues: {qty: String(receivedQty || 1)},
    validate,
    onSubmit: ({qty}) => saveQty(Number(qty)),
  });

  return (
    <FormikProvider value={form}>
      <Sheet
        isOpen
        title={name ?? 'Unknown product'}
        onClose={onClose}
        footer={
          <Row>
            {receivedQty > 0 && (
              <Button label="Remove" variant="danger" onPress={() => saveQty(0)} />
            )}
            <Button label="Set quantity" fill onPress={form.submitForm} />
          </Row>
        }>
        <SheetQuantityField label="Quantity received" hint="The total in this delivery." />
      </Sheet>
    </FormikProvider>
  );
}
