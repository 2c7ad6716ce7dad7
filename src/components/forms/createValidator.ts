import {getIn, setIn, type FormikErrors} from 'formik';
import type Joi from 'joi';

/** Adapts a Joi schema to Formik's `validate`, keeping the first message of each field. */
export function createValidator<Values>(
  schema: Joi.ObjectSchema,
): (values: Values) => FormikErrors<Values> {
  return values => {
    const {error} = schema.validate(values, {abortEarly: false, allowUnknown: true});
    let errors: FormikErrors<Values> = {};
    for (const {path, message} of error?.details ?? []) {
      const fieldName = path.join('.');
      if (getIn(errors, fieldName) === undefined) {
        errors = setIn(errors, fieldName, message);
      }
    }
    return errors;
  };
}
