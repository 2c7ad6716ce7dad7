import {FormikProvider} from 'formik';
import Joi from 'joi';
import type {ReactElement} from 'react';
import {Button, Sheet, type SheetControlProps} from '../../../components';
import {useUpdateAccountMutation} from '../../../features/account/accountApi';
import {personNameSchema} from '../../../features/account/fieldSchemas';
import {useProfile} from '../../../features/account/useProfile';
import {useOfflineReason} from '../../../features/requests/useOfflineReason';
import {useRequestForm} from '../../../features/requests/useRequestForm';
import {NameField} from '../../components/account/AccountFields';
import {FormErrorBanner} from '../../components/forms/FormErrorBanner';

const schema = Joi.object({name: personNameSchema});

export function ChangeNameSheet(sheetProps: SheetControlProps): ReactElement {
  const offlineReason = useOfflineReason();
  const [updateAccount] = useUpdateAccountMutation();
  const form = useRequestForm({
    initialValues: {name: useProfile()?.name ?? ''},
    schema,
    sendRequest: body => updateAccount({body}).unwrap().then(sheetProps.onClose),
  });
  return (
    <FormikProvider value={form}>
      <Sheet
        {...sheetProps}
        title="Change your name"
        footer={
          <Button
            label="Save"
            isLoading={form.isSubmitting}
            disabledReason={offlineReason}
            onPress={form.submitForm}
          />
        }>
        <NameField
          hint="Your team sees it on orders and deliveries."
          returnKeyType="done"
          onSubmitEditing={form.submitForm}
        />
        <FormErrorBanner />
      </Sheet>
    </FormikProvider>
  );
}
