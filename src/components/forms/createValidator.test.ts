import Joi from 'joi';
import {createAmountSchema} from './createAmountSchema';
import {createValidator} from './createValidator';

test('reports the first error of every invalid field', () => {
  const codeSchema = Joi.string().min(3).alphanum().messages({'string.min': 'Too short'});
  const validate = createValidator(Joi.object({sku: codeSchema, barcode: codeSchema}));

  expect(validate({sku: '!', barcode: '?', name: 'Tea'})).toEqual({
    sku: 'Too short',
    barcode: 'Too short',
  });
});

test.each([
  {currency: 'EUR', text: '7,45', expected: undefined},
  {currency: 'BHD', text: '1.255', expected: undefined},
  {currency: 'EUR', text: '-1', expected: 'Enter an amount like 12.50'},
  {currency: 'JPY', text: '1.5', expected: 'Enter an amount like 1250'},
  {currency: 'USD', text: '10000000000', expected: 'Enter at most $9,999,999,999.99'},
])('validates the $currency amount "$text"', ({currency, text, expected}) => {
  expect(createAmountSchema(currency).validate(text).error?.message).toBe(expected);
});
