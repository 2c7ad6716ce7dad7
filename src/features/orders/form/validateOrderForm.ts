import type {FormikErrors} from 'formik';
import Joi from 'joi';
import {createAmountSchema, createValidator} from '../../../components';
import {
  computeGrandTotal,
  MAX_CODE_LENGTH,
  MAX_NAME_LENGTH,
  MAX_TEXT_LENGTH,
} from '../../../domain';
import {formatNumber} from '../../../formatting';
import {convertToOrderFields, type OrderFormValues} from './orderFormValues';

type OrderFormValidator = (
  values: OrderFormValues,
  linesTotalCents: number,
) => FormikErrors<OrderFormValues>;

function createTextSchema(maxLength: number): Joi.StringSchema {
  return Joi.string()
    .trim()
    .max(maxLength)
    .messages({'string.max': `Use at most ${formatNumber(maxLength)} characters`});
}

export function createOrderFormValidator(currency: string): OrderFormValidator {
  const amountSchema = createAmountSchema(currency).allow('');
  const validateFields = createValidator<OrderFormValues>(
    Joi.object({
      customer_name: createTextSchema(MAX_NAME_LENGTH).messages({
        'string.empty': "Enter the customer's name",
      }),
      customer_phone: createTextSchema(MAX_CODE_LENGTH).allow(''),
      address: createTextSchema(MAX_TEXT_LENGTH).allow(''),
      note: createTextSchema(MAX_TEXT_LENGTH).allow(''),
      delivery_fee: amountSchema,
      discount: amountSchema,
      tax: amountSchema,
    }),
  );
  return (values, linesTotalCents) => {
    const errors = validateFields(values);
    const totalCents = computeGrandTotal(linesTotalCents, convertToOrderFields(values, currency));
    return totalCents < 0
      ? {discount: 'The discount is more than the order is worth', ...errors}
      : errors;
  };
}
