import {FormikProvider} from 'formik';
import Joi from 'joi';
import {useRef, type ReactElement} from 'react';
import type {TextInput} from 'react-native';
import {Button, Card} from '../../components';
import {
  emailSchema,
  newPasswordSchema,
  personNameSchema,
} from '../../features/account/fieldSchemas';
import {selectDeviceId} from '../../features/account/installationSlice';
import {useRequestForm} from '../../features/requests/useRequestForm';
import {signIn} from '../../features/session';
import type {ScreenProps} from '../../navigation/routes';
import {useSignUpMutation} from '../../services/generatedApi';
import {useAppDispatch, useAppSelector} from '../../store';
import {EmailField, NameField, NewPasswordField} from '../components/account/AccountFields';
import {FormErrorBanner} from '../components/forms/FormErrorBanner';
import {AuthLayout} from './components/AuthLayout';
import {PromptLink} from './components/PromptLink';
import {ServerAddressRow} from './components/ServerAddressRow';

const schema = Joi.object({
  name: personNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});

export function SignUpScreen({navigation, route}: ScreenProps<'SignUp'>): ReactElement {
  const dispatch = useAppDispatch();
  const deviceId = useAppSelector(selectDeviceId);
  const emailRef = useRef<TextInput>(null);
  const passwordRef = useRef<TextInput>(null);
  const [signUp] = useSignUpMutation();
  const form = useRequestForm({
    initialValues: {name: '', email: route.params.email, password: ''},
    schema,
    fieldsByErrorCode: {email_taken: 'email'},
    async sendRequest(values) {
      const tokens = await signUp({body: {...values, device_id: deviceId}}).unwrap();
      await dispatch(signIn(tokens));
    },
  });

  return (
    <AuthLayout
      title="Create your account"
      subtitle="Then start a business, or join your team"
      onBack={navigation.goBack}
      footnote={<ServerAddressRow />}>
      <FormikProvider value={form}>
        <Card>
          <NameField nextFieldRef={emailRef} />
          <EmailField ref={emailRef} nextFieldRef={passwordRef} />
          <NewPasswordField ref={passwordRef} label="Password" onSubmitEditing={form.submitForm} />
          <FormErrorBanner />
          <Button label="Create account" isLoading={form.isSubmitting} onPress={form.submitForm} />
        </Card>
      </FormikProvider>
      <PromptLink
        prompt="Have an account?"
        label="Sign in"
        onPress={() => navigation.replace('SignIn', {email: form.values.email})}
      />
    </AuthLayout>
  );
}
