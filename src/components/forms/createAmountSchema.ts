import Joi from 'joi';
import {formatPlainAmount, MAX_AMOUNT_CENTS, parseAmount} from '../../domain';
import {formatMoney} from '../../formatting';

const EXAMPLE_CENTS = 1250;

/** Validates the text of a MoneyField. Add `.allow('')` for an optional amount. */
export function createAmountSchema(currency: string): Joi.StringSchema {
  const formatMessage = `Enter an amount like ${formatPlainAmount(EXAMPLE_CENTS, currency)}`;
  return Joi.string()
    .custom((text: string, helpers) => {
      const cents = parseAmount(text, currency);
      if (cents === null) {
        return helpers.error('amount.format');
      }
      return cents > MAX_AMOUNT_CENTS ? helpers.error('amount.max') : text;
    })
    .messages({
      'string.empty': formatMessage,
      'amount.format': formatMessage,
      'amount.max': `Enter at most ${formatMoney(MAX_AMOUNT_CENTS, currency)}`,
    });
}
