import type {ReactElement} from 'react';
import {formatPlainAmount} from '../../domain';
import {getCurrencySymbol} from '../../formatting';
import {Text} from '../Text';
import {TextField, type TextFieldProps} from './TextField';

export interface MoneyFieldProps extends TextFieldProps {
  currency: string;
}

/** Holds the amount as typed. Convert it with `parseAmount` and `formatPlainAmount`. */
export function MoneyField({currency, ...fieldProps}: MoneyFieldProps): ReactElement {
  return (
    <TextField
      keyboardType="decimal-pad"
      placeholder={formatPlainAmount(0, currency)}
      selectTextOnFocus
      leading={<Text color="muted">{getCurrencySymbol(currency)}</Text>}
      {...fieldProps}
    />
  );
}
