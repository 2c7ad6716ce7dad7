import {useState, type ReactElement, type RefObject} from 'react';
import type {TextInput, TextInputProps} from 'react-native';
import {IconButton} from '../buttons/IconButton';
import {Field, type FieldProps} from './Field';
import {InputBox, type InputBoxProps} from './InputBox';

export interface TextFieldProps extends FieldProps, Omit<InputBoxProps, 'hasError'> {
  /** Hides the text, and adds a button that shows it. */
  isPassword?: boolean;
  /** The field that the return key focuses. */
  nextFieldRef?: RefObject<TextInput | null>;
}

export function TextField({
  label,
  hint,
  error,
  isPassword,
  nextFieldRef,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);

  const passwordProps: InputBoxProps = {
    secureTextEntry: !isRevealed,
    autoCapitalize: 'none',
    autoCorrect: false,
    trailing: (
      <IconButton
        icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
        label={isRevealed ? 'Hide characters' : 'Show characters'}
        onPress={() => setIsRevealed(!isRevealed)}
      />
    ),
  };
  const nextFieldProps: TextInputProps = {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => nextFieldRef?.current?.focus(),
  };

  return (
    <Field label={label} hint={hint} error={error}>
      <InputBox
        aria-label={label}
        accessibilityHint={error ?? hint}
        hasError={Boolean(error)}
        {...(isPassword && passwordProps)}
        {...(nextFieldRef && nextFieldProps)}
        {...inputProps}
      />
    </Field>
  );
}
