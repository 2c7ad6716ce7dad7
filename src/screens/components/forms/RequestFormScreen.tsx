import {FormikProvider, type FormikContextType, type FormikValues} from 'formik';
import type {ReactElement, ReactNode} from 'react';
import {Button, Screen, useDiscardGuard, useToast} from '../../../components';
import {useOfflineReason} from '../../../features/requests/useOfflineReason';
import {useRequestForm, type RequestFormOptions} from '../../../features/requests/useRequestForm';
import {useCloseScreen} from '../../../navigation/useCloseScreen';
import {FormErrorBanner} from './FormErrorBanner';

interface RequestFormScreenProps<Values> extends RequestFormOptions<Values> {
  title: string;
  submitLabel: string;
  successMessage: string;
  children: (form: FormikContextType<Values>) => ReactNode;
}

/** An online-only form that asks before discarding edits, and goes back once it is saved. */
export function RequestFormScreen<Values extends FormikValues>({
  title,
  submitLabel,
  successMessage,
  children,
  ...formOptions
}: RequestFormScreenProps<Values>): ReactElement {
  const closeScreen = useCloseScreen();
  const showToast = useToast();
  const offlineReason = useOfflineReason();
  const form = useRequestForm<Values>({
    ...formOptions,
    async sendRequest(values) {
      await formOptions.sendRequest(values);
      showToast(successMessage, {tone: 'success'});
      allowLeaving();
      closeScreen();
    },
  });
  const {discardSheet, allowLeaving} = useDiscardGuard(form.dirty);

  return (
    <FormikProvider value={form}>
      <Screen
        title={title}
        footer={
          <>
            <FormErrorBanner />
            <Button
              label={submitLabel}
              isLoading={form.isSubmitting}
              disabledReason={offlineReason}
              onPress={form.submitForm}
            />
          </>
        }>
        {children(form)}
        {discardSheet}
      </Screen>
    </FormikProvider>
  );
}
