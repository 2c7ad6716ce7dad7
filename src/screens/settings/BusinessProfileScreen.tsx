import Joi from 'joi';
import {useState, type ReactElement} from 'react';
import {businessNameSchema} from '../../features/account/fieldSchemas';
import {getEditedValues, getProfileValues} from '../../features/business/businessProfile';
import {useUpdateBusinessMutation} from '../../services/generatedApi';
import {useAppSelector} from '../../store';
import {selectBusiness} from '../../sync';
import {useRefresh} from '../../sync/hooks';
import {RequestFormScreen} from '../components/forms/RequestFormScreen';
import {BusinessProfileFields} from './components/BusinessProfileFields';

const schema = Joi.object({name: businessNameSchema});

export function BusinessProfileScreen(): ReactElement {
  const refresh = useRefresh();
  const business = useAppSelector(selectBusiness);
  const [initialValues] = useState(() => getProfileValues(business));
  const [updateBusiness] = useUpdateBusinessMutation();
  return (
    <RequestFormScreen
      title="Business"
      submitLabel="Save"
      successMessage="Business profile saved"
      initialValues={initialValues}
      schema={schema}
      sendRequest={values =>
        updateBusiness({body: getEditedValues(initialValues, values)})
          .unwrap()
          .then(refresh)
      }>
      {form => <BusinessProfileFields currency={form.values.currency} />}
    </RequestFormScreen>
  );
}
