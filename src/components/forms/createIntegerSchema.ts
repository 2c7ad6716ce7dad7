import Joi from 'joi';
import {formatNumber} from '../../formatting';

export function createIntegerSchema(min: number, max: number): Joi.NumberSchema {
  return Joi.number()
    .integer()
    .min(min)
    .max(max)
    .messages({'*': `Enter a whole number from ${formatNumber(min)} to ${formatNumber(max)}`});
}
