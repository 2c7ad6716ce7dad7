import type {ReactElement} from 'react';
import {Button, IconButton, Row, Stack, TextField} from '../../components';
import {createStyles, spacing} from '../../theme';
import {CompactCameraNotice} from './CompactCameraNotice';
import {useManualEntry, type ManualEntryProps} from './useManualEntry';

export function ManualEntryStrip(props: ManualEntryProps): ReactElement {
  const {notice, onUseCamera} = props;
  const styles = useStyles();
  const {fieldProps, submitCode} = useManualEntry(props);

  return (
    <Stack style={styles.strip}>
      {notice && <CompactCameraNotice {...notice} />}
      <TextField
        {...fieldProps}
        trailing={
          <Row gap="none">
            <Button
              label="Look up"
              variant="link"
              size="small"
              onPress={submitCode}
              style={styles.submit}
            />
            {!notice && (
              <IconButton icon="camera-outline" label="Use camera" onPress={onUseCamera} />
            )}
          </Row>
        }
      />
    </Stack>
  );
}

const useStyles = createStyles(({colors}) => ({
  strip: {
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.surface,
  },
  submit: {paddingHorizontal: spacing.md},
}));
