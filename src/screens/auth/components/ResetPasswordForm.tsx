import {FormikProvider} from 'formik';
import Joi from 'joi';
import {useRef, type ReactElement} from 'react';
import type {TextInput} from 'react-native';
import {Button, Card, useToast} from '../../../components';
import {codeSchema, newPasswordSchema} from '../../../features/account/fieldSchemas';
import {linkClosed} from '../../../features/account/pendingLinkSlice';
import {useRequestForm} from '../../../features/requests/useRequestForm';
import {signIn} from '../../../features/session';
import {useResetPasswordMutation} from '../../../services/generatedApi';
import {useAppDispatch} from '../../../store';
import {NewPasswordField} from '../../components/account/AccountFields';
import {CodeField} from '../../components/account/CodeField';
import {FormErrorBanner} from '../../components/forms/FormErrorBanner';

const linkFormSchema = Joi.object({password: newPasswordSchema});
const codeFormSchema = linkFormSchema.keys({code: codeSchema});

/** With the `token` of a link, asks only for the password. With `email`, also for the mailed code. */
export function ResetPasswordForm(source: {token: string} | {email: string}): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const passwordRef = useRef<TextInput>(null);
  const [resetPassword] = useResetPasswordMutation();
  const needsCode = 'email' in source;
  const form = useRequestForm({
    initialValues: {code: '', password: ''},
    schema: needsCode ? codeFormSchema : linkFormSchema,
    fieldsByErrorCode: needsCode ? {invalid_code: 'code'} : {},
    async sendRequest({code, password}) {
      const credential = needsCode ? {email: source.email, code} : {token: source.token};
      const tokens = await resetPassword({body: {...credential, password}}).unwrap();
      if (!needsCode) {
        dispatch(linkClosed());
      }
      showToast('Password changed', {tone: 'success'});
      await dispatch(signIn(tokens));
    },
  });
  return (
    <FormikProvider value={form}>
      <Card>
        {needsCode && <CodeField autoFocus onComplete={() => passwordRef.current?.focus()} />}
        <NewPasswordField ref={passwordRef} onSubmitEditing={form.submitForm} />
        <FormErrorBanner />
        <Button label="Save and sign in" isLoading={form.isSubmitting} onPress={form.submitForm} />
      </Card>
    </FormikProvider>
  );
}
