import {FormikProvider} from 'formik';
import Joi from 'joi';
import type {ReactElement} from 'react';

import {
  Banner,
  Button,
  FormTextField,
  IconTile,
  RadioRow,
  RowGroup,
  Sheet,
} from '../../../components';
import {MAX_NAME_LENGTH} from '../../../domain';
import {useOfflineReason} from '../../../features/requests/useOfflineReason';
import {useRequestForm} from '../../../features/requests/useRequestForm';
import {
  useCreateChannelConnectionMutation,
  type ChannelConnectionKind,
  type ChannelCredentials,
} from '../../../services/generatedApi';
import {KIND_APPEARANCE} from '../labels';

const KINDS: ChannelConnectionKind[] = ['woocommerce', 'api'];

const schema = Joi.object({
  kind: Joi.string(),
  name: Joi.string().trim().required().messages({'*': 'Enter a name for this store'}),
});

interface NewConnectionSheetProps {
  onCreated: (credentials: ChannelCredentials) => void;
  onClose: () => void;
}

export function NewConnectionSheet({onCreated, onClose}: NewConnectionSheetProps): ReactElement {
  const offlineReason = useOfflineReason();
  const [createConnection] = useCreateChannelConnectionMutation();
  const form = useRequestForm<{kind: ChannelConnectionKind; name: string}>({
    initialValues: {kind: 'woocommerce', name: ''},
    schema,
    sendRequest: body => createConnection({body}).unwrap().then(onCreated),
  });

  return (
    <FormikProvider value={form}>
      <Sheet
        isOpen
        title="Connect a store"
        onClose={onClose}
        footer={
          <Button
            label="Create connection"
            disabledReason={offlineReason}
            onPress={form.submitForm}
          />
        }>
        <RowGroup>
          {KINDS.map(kind => {
            const {label, description, icon, tone} = KIND_APPEARANCE[kind];
            return (
              <RadioRow
                key={kind}
                title={label}
                subtitle={description}
                leading={<IconTile icon={icon} tone={tone} />}
                isChecked={form.values.kind === kind}
                onPress={() => form.setFieldValue('kind', kind)}
              />
            );
          })}
        </RowGroup>
        <FormTextField
          name="name"
          label="Store name"
          maxLength={MAX_NAME_LENGTH}
          returnKeyType="done"
        />
        {form.status && <Banner tone="danger" message={form.status} />}
      </Sheet>
    </FormikProvider>
  );
}
