import Joi from 'joi';

export function createRequiredSchema(message: string): Joi.StringSchema {
  return Joi.string().trim().messages({'*': message});
}
