import Joi from 'joi';
import {useRef, type ReactElement} from 'react';
import type {TextInput} from 'react-native';
import {Banner, Card, Text} from '../../components';
import {useChangePasswordMutation, useGetAccountQuery} from '../../features/account/accountApi';
import {currentPasswordSchema, newPasswordSchema} from '../../features/account/fieldSchemas';
import {NewPasswordField, PasswordField} from '../components/account/AccountFields';
import {RequestFormScreen} from '../components/forms/RequestFormScreen';

const firstPasswordSchema = Joi.object({password: newPasswordSchema});
const changeSchema = firstPasswordSchema.keys({current_password: currentPasswordSchema});
const INITIAL_VALUES = {current_password: '', password: ''};

export function ChangePasswordScreen(): ReactElement {
  const user = useGetAccountQuery().data?.user;
  const hasPassword = user?.has_password ?? true;
  const newPasswordRef = useRef<TextInput>(null);
  const [changePassword] = useChangePasswordMutation();
  return (
    <RequestFormScreen
      title="Password"
      submitLabel="Save password"
      successMessage="Password saved"
      initialValues={INITIAL_VALUES}
      schema={hasPassword ? changeSchema : firstPasswordSchema}
      fieldsByErrorCode={{wrong_password: 'current_password'}}
      sendRequest={body => changePassword({body}).unwrap()}>
      {form => (
        <>
          {user?.needs_new_password && (
            <Banner
              title="Choose a new password"
              message="The earlier one was set on another phone before this e-mail address was confirmed, so it no longer works."
            />
          )}
          <Card>
            {hasPassword && (
              <PasswordField
                name="current_password"
                label="Current password"
                nextFieldRef={newPasswordRef}
              />
            )}
            <NewPasswordField ref={newPasswordRef} onSubmitEditing={form.submitForm} />
          </Card>
          <Text variant="caption" color="muted" align="center">
            Your other phones will be signed out.
          </Text>
        </>
      )}
    </RequestFormScreen>
  );
}
