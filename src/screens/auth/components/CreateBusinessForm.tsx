import {FormikProvider} from 'formik';
import Joi from 'joi';
import type {ReactElement} from 'react';
import {Button} from '../../../components';
import {enterBusiness} from '../../../features/account/enterBusiness';
import {businessNameSchema, createRequiredSchema} from '../../../features/account/fieldSchemas';
import {useRequestForm} from '../../../features/account/useRequestForm';
import {useCreateBusinessMutation} from '../../../services/generatedApi';
import {useAppDispatch} from '../../../store';
import {BusinessNameField, CurrencyField} from './BusinessFields';
import {FormErrorBanner} from './FormErrorBanner';

const schema = Joi.object({
  name: businessNameSchema,
  currency: createRequiredSchema('Choose a currency'),
});

export function CreateBusinessForm(): ReactElement {
  const dispatch = useAppDispatch();
  const [createBusiness] = useCreateBusinessMutation();
  const form = useRequestForm({
    initialValues: {name: '', currency: ''},
    schema,
    sendRequest(values) {
      const body = {...values, time_zone: new Intl.DateTimeFormat().resolvedOptions().timeZone};
      return dispatch(enterBusiness(createBusiness({body}).unwrap()));
    },
  });
  return (
    <FormikProvider value={form}>
      <BusinessNameField />
      <CurrencyField />
      <FormErrorBanner />
      <Button label="Create business" onPress={form.submitForm} />
    </FormikProvider>
  );
}
