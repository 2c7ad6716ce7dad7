import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {Button, TextField, useToast, type SheetControlProps} from '../../../components';
import {useRequestDeletionMutation} from '../../../services/generatedApi';
import {useRefresh} from '../../../sync/hooks';
import {RequestSheet} from '../../components/forms/RequestSheet';
import {useDeletionDayFormatter} from './useDeletionDayFormatter';

const CONFIRMATION_WORD = 'DELETE';

export function RequestDeletionSheet({onClose}: SheetControlProps): ReactElement {
  const navigation = useNavigation();
  const showToast = useToast();
  const refresh = useRefresh();
  const formatDeletionDay = useDeletionDayFormatter();
  const [typedText, setTypedText] = useState('');
  const [requestDeletion] = useRequestDeletionMutation();
  const deletionDay = formatDeletionDay(new Date().toISOString());
  return (
    <RequestSheet
      title="Delete this business?"
      message={`Every order, product, customer and photo will be removed for good on ${deletionDay}, and your team will lose access. Until then you can withdraw the request.`}
      confirmLabel="Request deletion"
      isDestructive
      disabledReason={
        typedText.trim().toUpperCase() === CONFIRMATION_WORD
          ? null
          : `Type ${CONFIRMATION_WORD} first`
      }
      onClose={onClose}
      sendRequest={async () => {
        await requestDeletion().unwrap();
        showToast(`Your data will be removed on ${deletionDay}`);
        await refresh();
      }}>
      <Button
        label="Export my data first"
        icon="tray-arrow-up"
        variant="secondary"
        size="small"
        onPress={() => navigation.navigate('Export')}
      />
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        background="surface"
        autoCapitalize="characters"
        autoCorrect={false}
        value={typedText}
        onChangeText={setTypedText}
      />
    </RequestSheet>
  );
}
