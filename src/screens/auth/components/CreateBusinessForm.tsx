import {FormikProvider} from 'formik';
import Joi from 'joi';
import {useState, type ReactElement} from 'react';
import {Button, createRequiredSchema} from '../../../components';
import {enterBusiness} from '../../../features/account/enterBusiness';
import {businessNameSchema} from '../../../features/account/fieldSchemas';
import {useRequestForm} from '../../../features/requests/useRequestForm';
import {convertToApiError} from '../../../services/apiError';
import {useCreateBusinessMutation} from '../../../services/generatedApi';
import {useAppDispatch} from '../../../store';
import {BusinessNameField, CurrencyField} from '../../components/account/BusinessFields';
import {TimeZoneField} from '../../components/account/TimeZoneField';
import {FormErrorBanner} from '../../components/forms/FormErrorBanner';

const schema = Joi.object({
  name: businessNameSchema,
  currency: createRequiredSchema('Choose a currency'),
});

function getPhoneTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export function CreateBusinessForm(): ReactElement {
  const dispatch = useAppDispatch();
  const [createBusiness, {error}] = useCreateBusinessMutation();
  const [phoneTimeZone] = useState(getPhoneTimeZone);
  const form = useRequestForm({
    initialValues: {name: '', currency: '', time_zone: phoneTimeZone},
    schema,
    sendRequest: body => dispatch(enterBusiness(createBusiness({body}).unwrap())),
  });
  // A phone can report a bare offset, or a zone that is newer than the server's data.
  const isTimeZoneRefused = convertToApiError(error).details?.field === 'time_zone';
  return (
    <FormikProvider value={form}>
      <BusinessNameField />
      <CurrencyField />
      {isTimeZoneRefused && <TimeZoneField />}
      <FormErrorBanner />
      <Button label="Create business" onPress={form.submitForm} />
    </FormikProvider>
  );
}
