import Joi from 'joi';
import {createRequiredSchema} from '../../components';
import {MAIL_CODE_LENGTH, MIN_PASSWORD_LENGTH} from '../../domain';

// The inputs enforce maximum lengths with `maxLength`.

export const emailSchema = createRequiredSchema(
  'Enter an e-mail address like you@example.com',
).email({tlds: false, allowUnicode: false});

export const personNameSchema = createRequiredSchema('Enter your name');

export const businessNameSchema = createRequiredSchema('Enter the business name');

export const codeSchema = createRequiredSchema(
  `Enter the ${MAIL_CODE_LENGTH}-digit code from the e-mail`,
).length(MAIL_CODE_LENGTH);

export const currentPasswordSchema = Joi.string().messages({'*': 'Enter your password'});

export const newPasswordSchema = Joi.string()
  .min(MIN_PASSWORD_LENGTH)
  .messages({'*': `Use at least ${MIN_PASSWORD_LENGTH} characters`});
