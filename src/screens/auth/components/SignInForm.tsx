import {useNavigation} from '@react-navigation/native';
import {FormikProvider} from 'formik';
import Joi from 'joi';
import {useRef, type ReactElement} from 'react';
import type {TextInput} from 'react-native';
import {Button, Card, Row, Stack} from '../../../components';
import {currentPasswordSchema, emailSchema} from '../../../features/account/fieldSchemas';
import {useRequestForm} from '../../../features/requests/useRequestForm';
import {signIn} from '../../../features/session';
import {getErrorText} from '../../../services/errorText';
import {useLogInMutation, useSendMagicLinkMutation} from '../../../services/generatedApi';
import {useAppDispatch} from '../../../store';
import {EmailField, PasswordField} from '../../components/account/AccountFields';
import {FormErrorBanner} from '../../components/forms/FormErrorBanner';
import {PromptLink} from './PromptLink';

const schema = Joi.object({email: emailSchema, password: currentPasswordSchema});

export function SignInForm({initialEmail = ''}: {initialEmail?: string}): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const passwordRef = useRef<TextInput>(null);
  const [logIn] = useLogInMutation();
  const [sendMagicLink] = useSendMagicLinkMutation();
  const form = useRequestForm({
    initialValues: {email: initialEmail, password: ''},
    schema,
    sendRequest: async body => dispatch(signIn(await logIn({body}).unwrap())),
  });
  const email = form.values.email.trim();

  const requestMagicLink = async () => {
    form.setStatus(undefined);
    const errors = await form.setTouched({email: true});
    if (!errors?.email) {
      await sendMagicLink({body: {email}})
        .unwrap()
        .then(
          () => navigation.navigate('MagicCode', {email}),
          error => form.setStatus(getErrorText(error)),
        );
    }
  };

  return (
    <FormikProvider value={form}>
      <Card>
        <EmailField nextFieldRef={passwordRef} />
        <Stack gap="xxs">
          <PasswordField ref={passwordRef} returnKeyType="go" onSubmitEditing={form.submitForm} />
          <Row justify="flex-end">
            <Button
              label="Forgot password?"
              variant="link"
              size="small"
              onPress={() => navigation.navigate('ForgotPassword', {email})}
            />
          </Row>
          <Stack>
            <FormErrorBanner />
            <Button label="Sign in" isLoading={form.isSubmitting} onPress={form.submitForm} />
          </Stack>
        </Stack>
        <Button
          label="E-mail me a sign-in link"
          icon="email-fast-outline"
          variant="secondary"
          onPress={requestMagicLink}
        />
      </Card>
      <PromptLink
        prompt="New here?"
        label="Create an account"
        onPress={() => navigation.navigate('SignUp', {email})}
      />
    </FormikProvider>
  );
}
