import {useFormikContext} from 'formik';
import {useRef} from 'react';
import type {OrderFormValues} from '../orders/form/orderFormValues';
import type {CustomerContact} from './cachedCustomers';

/** Returns '' when `value` is another customer's detail that the form filled in. */
function getTypedValue(value: string, filledValues: (string | null | undefined)[]): string {
  return filledValues.includes(value) ? '' : value;
}

/** Fills the order form with a contact. A detail that the contact lacks keeps what was typed. */
export function useFillCustomer(): (contact: CustomerContact) => void {
  const {values, initialValues, setValues} = useFormikContext<OrderFormValues>();
  const previousContactRef = useRef<CustomerContact>(null);

  return contact => {
    const {phone, address} = previousContactRef.current ?? {};
    previousContactRef.current = contact;
    setValues({
      ...values,
      customer_name: contact.name,
      customer_phone:
        contact.phone ??
        getTypedValue(values.customer_phone, [phone, initialValues.customer_phone]),
      address: contact.address ?? getTypedValue(values.address, [address, initialValues.address]),
    });
  };
}
