import {useFormikContext} from 'formik';
import type {ReactElement} from 'react';
import {Banner} from '../../../components';

/** Shows the request error of the surrounding `useRequestForm`. */
export function FormErrorBanner(): ReactElement | null {
  const {status} = useFormikContext();
  return typeof status === 'string' ? <Banner tone="danger" message={status} /> : null;
}
