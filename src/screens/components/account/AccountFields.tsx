import type {ComponentProps, ReactElement} from 'react';
import {FormTextField} from '../../../components';
import {
  MAX_EMAIL_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '../../../domain';

type FieldProps = Partial<ComponentProps<typeof FormTextField>>;

export function NameField(props: FieldProps): ReactElement {
  return (
    <FormTextField
      name="name"
      label="Your name"
      autoCapitalize="words"
      autoComplete="name"
      maxLength={MAX_NAME_LENGTH}
      {...props}
    />
  );
}

export function EmailField(props: FieldProps): ReactElement {
  return (
    <FormTextField
      name="email"
      label="E-mail"
      placeholder="you@example.com"
      keyboardType="email-address"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      maxLength={MAX_EMAIL_LENGTH}
      {...props}
    />
  );
}

export function PasswordField(props: FieldProps): ReactElement {
  return (
    <FormTextField
      name="password"
      label="Password"
      isPassword
      autoComplete="current-password"
      maxLength={MAX_PASSWORD_LENGTH}
      {...props}
    />
  );
}

export function NewPasswordField(props: FieldProps): ReactElement {
  return (
    <PasswordField
      label="New password"
      hint={`At least ${MIN_PASSWORD_LENGTH} characters`}
      autoComplete="new-password"
      returnKeyType="go"
      {...props}
    />
  );
}
