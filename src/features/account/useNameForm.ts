import type {FormikContextType} from 'formik';
import Joi from 'joi';
import {useRequestForm} from '../requests/useRequestForm';
import {useUpdateAccountMutation} from './accountApi';
import {personNameSchema} from './fieldSchemas';

const schema = Joi.object({name: personNameSchema});

/** A form that saves the signed-in user's name. */
export function useNameForm(
  initialName: string,
  onSaved: () => void,
): FormikContextType<{name: string}> {
  const [updateAccount] = useUpdateAccountMutation();
  return useRequestForm({
    initialValues: {name: initialName},
    schema,
    sendRequest: body => updateAccount({body}).unwrap().then(onSaved),
  });
}
