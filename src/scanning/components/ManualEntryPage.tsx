import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {
  Banner,
  Button,
  Card,
  EmptyState,
  Icon,
  Stack,
  TextField,
  useIsCompactWidth,
} from '../../components';
import {spacing} from '../../theme';
import {useManualEntry, type ManualEntryProps} from './useManualEntry';

const SUBMIT_BUTTON_CLEARANCE = 96;

export function ManualEntryPage(props: ManualEntryProps): ReactElement {
  const {notice, onUseCamera} = props;
  const {fieldProps, submitCode} = useManualEntry(props);
  const isCompact = useIsCompactWidth();
  const Notice = isCompact ? Banner : EmptyState;

  return (
    <KeyboardAwareScrollView
      bottomOffset={SUBMIT_BUTTON_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}>
      {notice && (
        <Stack gap="sm">
          <Notice icon="camera-off-outline" title={notice.title} message={notice.message} />
          {notice.action && <Button {...notice.action} variant="secondary" />}
        </Stack>
      )}
      <Card>
        <TextField {...fieldProps} trailing={<Icon name="keyboard-outline" color="muted" />} />
        <Button label="Look up" onPress={submitCode} />
      </Card>
      {!notice && (
        <Button
          label="Use camera"
          icon="camera-outline"
          variant="secondary"
          onPress={onUseCamera}
        />
      )}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({content: {gap: spacing.lg, padding: spacing.lg}});
