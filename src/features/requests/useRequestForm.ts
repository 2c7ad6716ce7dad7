import {useFormik, type FormikContextType, type FormikValues} from 'formik';
import type Joi from 'joi';
import {useRef} from 'react';
import {createValidator} from '../../components';
import {convertToApiError} from '../../services/apiError';
import {getErrorText} from '../../services/errorText';

export interface RequestFormOptions<Values> {
  initialValues: Values;
  schema: Joi.ObjectSchema;
  /** The field that shows each of these errors. Any other error's text becomes the form's `status`. */
  fieldsByErrorCode?: Record<string, keyof Values & string>;
  sendRequest: (values: Values) => Promise<unknown>;
}

/** A Formik form that submits to the server and keeps its values when the request fails. */
export function useRequestForm<Values extends FormikValues>({
  initialValues,
  schema,
  fieldsByErrorCode = {},
  sendRequest,
}: RequestFormOptions<Values>): FormikContextType<Values> {
  // The return key and a completed code also submit, so a disabled button is not enough.
  const isSending = useRef(false);
  return useFormik<Values>({
    initialValues,
    validate: createValidator(schema),
    async onSubmit(values, {setStatus, setFieldError}) {
      if (isSending.current) {
        return;
      }
      isSending.current = true;
      setStatus(undefined);
      try {
        await sendRequest(values);
      } catch (error) {
        const fieldName = fieldsByErrorCode[convertToApiError(error).code];
        if (fieldName) {
          setFieldError(fieldName, getErrorText(error));
        } else {
          setStatus(getErrorText(error));
        }
      } finally {
        isSending.current = false;
      }
    },
  });
}
