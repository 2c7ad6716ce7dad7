import {FormikProvider} from 'formik';
import Joi from 'joi';
import type {ReactElement} from 'react';
import {Button, Card} from '../../components';
import {emailSchema} from '../../features/account/fieldSchemas';
import {useRequestForm} from '../../features/requests/useRequestForm';
import type {ScreenProps} from '../../navigation/routes';
import {useSendPasswordResetMutation} from '../../services/generatedApi';
import {EmailField} from '../components/account/AccountFields';
import {FormErrorBanner} from '../components/forms/FormErrorBanner';
import {AuthLayout} from './components/AuthLayout';

const schema = Joi.object({email: emailSchema});

export function ForgotPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ForgotPassword'>): ReactElement {
  const [sendPasswordReset] = useSendPasswordResetMutation();
  const form = useRequestForm({
    initialValues: {email: route.params.email},
    schema,
    async sendRequest(body) {
      await sendPasswordReset({body}).unwrap();
      navigation.navigate('ResetPassword', {email: body.email.trim()});
    },
  });
  return (
    <AuthLayout
      icon="lock-reset"
      title="Forgot your password?"
      subtitle="We'll e-mail you a link and a code to choose a new one."
      onBack={navigation.goBack}>
      <FormikProvider value={form}>
        <Card>
          <EmailField returnKeyType="send" onSubmitEditing={form.submitForm} />
          <FormErrorBanner />
          <Button
            label="Send reset e-mail"
            isLoading={form.isSubmitting}
            onPress={form.submitForm}
          />
        </Card>
      </FormikProvider>
    </AuthLayout>
  );
}
