import {FormikProvider} from 'formik';
import Joi from 'joi';
import type {ReactElement} from 'react';
import {Button} from '../../../components';
import {codeSchema} from '../../../features/account/fieldSchemas';
import {useRequestForm} from '../../../features/requests/useRequestForm';
import {FormErrorBanner} from '../forms/FormErrorBanner';
import {CodeField} from './CodeField';

const schema = Joi.object({code: codeSchema});

interface CodeFormProps {
  label?: string;
  submitLabel: string;
  autoFocus?: boolean;
  sendCode: (code: string) => Promise<unknown>;
}

/** Submits as soon as the code is complete. */
export function CodeForm({submitLabel, sendCode, ...fieldProps}: CodeFormProps): ReactElement {
  const form = useRequestForm({
    initialValues: {code: ''},
    schema,
    fieldsByErrorCode: {invalid_code: 'code'},
    sendRequest: ({code}) => sendCode(code),
  });
  return (
    <FormikProvider value={form}>
      <CodeField {...fieldProps} onComplete={form.submitForm} />
      <FormErrorBanner />
      <Button label={submitLabel} isLoading={form.isSubmitting} onPress={form.submitForm} />
    </FormikProvider>
  );
}
