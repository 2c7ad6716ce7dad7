import {FormikProvider} from 'formik';
import type {ReactElement} from 'react';
import {Button, Sheet, type SheetControlProps} from '../../../components';
import {useNameForm} from '../../../features/account/useNameForm';
import {useProfile} from '../../../features/account/useProfile';
import {useOfflineReason} from '../../../features/requests/useOfflineReason';
import {NameFormFields} from '../../components/account/NameFormFields';

export function ChangeNameSheet(sheetProps: SheetControlProps): ReactElement {
  const offlineReason = useOfflineReason();
  const form = useNameForm(useProfile()?.name ?? '', sheetProps.onClose);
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
        <NameFormFields />
      </Sheet>
    </FormikProvider>
  );
}
