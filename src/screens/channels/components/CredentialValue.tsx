import type {ReactElement} from 'react';

import {IconButton, Row, Stack, Text} from '../../../components';
import {usePlatform} from '../../../platform';
import {useErrorToast} from '../../../sync/hooks';
import {createStyles, radius, spacing} from '../../../theme';

export function CredentialValue({label, value}: {label: string; value: string}): ReactElement {
  const styles = useStyles();
  const {sharing} = usePlatform();
  const showError = useErrorToast();
  return (
    <Row gap="xs" style={styles.box}>
      <Stack gap="xxs" fill>
        <Text variant="overline" color="muted">
          {label}
        </Text>
        <Text variant="captionStrong" selectable>
          {value}
        </Text>
      </Stack>
      <IconButton
        icon="content-copy"
        label={`Copy or share ${label}`}
        color="link"
        onPress={() => sharing.shareText(value).catch(showError)}
      />
    </Row>
  );
}

const useStyles = createStyles(({colors}) => ({
  box: {
    padding: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceRaised,
  },
}));
