import {useFormikContext} from 'formik';
import type {ReactElement} from 'react';
import {FormTextField} from '../../../components';

interface SheetQuantityFieldProps {
  label: string;
  hint?: string;
}

/** Edits `qty`, the only field of the surrounding form. The return key submits the form. */
export function SheetQuantityField({label, hint}: SheetQuantityFieldProps): ReactElement {
  const {submitForm} = useFormikContext();
  return (
    <FormTextField
      name="qty"
      label={label}
      hint={hint}
      background="surface"
      keyboardType="number-pad"
      returnKeyType="done"
      autoFocus
      selectTextOnFocus
      onSubmitEditing={() => submitForm()}
    />
  );
}
