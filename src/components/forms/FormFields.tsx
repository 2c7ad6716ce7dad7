import {useField} from 'formik';
import type {ReactElement} from 'react';
import {MoneyField, type MoneyFieldProps} from '../inputs/MoneyField';
import {TextField, type TextFieldProps} from '../inputs/TextField';

type FieldBinding = Pick<TextFieldProps, 'value' | 'error' | 'onChangeText' | 'onBlur'>;

type BoundProps<Props> = Omit<Props, keyof FieldBinding> & {name: string};

function useFieldBinding(name: string): FieldBinding {
  const [{value}, {touched, error}, {setValue, setTouched}] = useField<string>(name);
  return {
    value,
    error: touched ? error : undefined,
    onChangeText: text => setValue(text),
    // An empty field reports its error on submit only, so moving through a form shows none.
    onBlur: () => value !== '' && setTouched(true),
  };
}

/** A TextField bound to the string at `name` in the surrounding Formik form. */
export function FormTextField({name, ...fieldProps}: BoundProps<TextFieldProps>): ReactElement {
  return <TextField {...fieldProps} {...useFieldBinding(name)} />;
}

/** A MoneyField bound to the string at `name` in the surrounding Formik form. */
export function FormMoneyField({name, ...fieldProps}: BoundProps<MoneyFieldProps>): ReactElement {
  return <MoneyField {...fieldProps} {...useFieldBinding(name)} />;
}
