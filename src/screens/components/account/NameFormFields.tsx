import {useFormikContext} from 'formik';
import type {ReactElement} from 'react';
import {FormErrorBanner} from '../forms/FormErrorBanner';
import {NameField} from './AccountFields';

/** The input and the error banner of a `useNameForm` form. */
export function NameFormFields(): ReactElement {
  const {submitForm} = useFormikContext();
  return (
    <>
      <NameField
        hint="Your team sees it on orders and deliveries."
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <FormErrorBanner />
    </>
  );
}
