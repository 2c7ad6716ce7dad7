import {FormikProvider} from 'formik';
import Joi from 'joi';
import type {ReactElement} from 'react';
import {Button, FormTextField, Sheet} from '../../../components';
import {MAX_NAME_LENGTH} from '../../../domain';
import {connectToServer} from '../../../features/account/connectToServer';
import {formatServerAddress, parseServerAddress} from '../../../features/account/serverAddress';
import {useRequestForm} from '../../../features/requests/useRequestForm';
import {selectServerUrl} from '../../../features/session';
import {usePlatform} from '../../../platform';
import {useAppDispatch, useAppSelector} from '../../../store';
import {FormErrorBanner} from '../../components/forms/FormErrorBanner';

/** Converts a typed address to its URL. */
function createAddressSchema(allowsCleartext: boolean): Joi.StringSchema {
  return Joi.string()
    .custom((text: string, helpers) => {
      const address = parseServerAddress(text, allowsCleartext);
      return 'url' in address ? address.url : helpers.error(`address.${address.problem}`);
    })
    .messages({
      'address.cleartext':
        'Packrun only connects over HTTPS. Use an address that starts with https://',
      '*': 'Enter an address like orders.example.com',
    });
}

export function ServerAddressSheet({onClose}: {onClose: () => void}): ReactElement {
  const dispatch = useAppDispatch();
  const addressSchema = createAddressSchema(usePlatform().appInfo.allowsCleartext);
  const form = useRequestForm({
    initialValues: {address: formatServerAddress(useAppSelector(selectServerUrl))},
    schema: Joi.object({address: addressSchema}),
    async sendRequest({address}) {
      await dispatch(connectToServer(Joi.attempt(address, addressSchema)));
      onClose();
    },
  });

  return (
    <FormikProvider value={form}>
      <Sheet
        isOpen
        title="Your server"
        onClose={onClose}
        footer={<Button label="Connect" isLoading={form.isSubmitting} onPress={form.submitForm} />}>
        <FormTextField
          name="address"
          label="Server address"
          hint="Each business runs its own Packrun server. Your invite e-mail has the address."
          placeholder="orders.example.com"
          keyboardType="url"
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={MAX_NAME_LENGTH}
          returnKeyType="go"
          onSubmitEditing={form.submitForm}
        />
        <FormErrorBanner />
      </Sheet>
    </FormikProvider>
  );
}
