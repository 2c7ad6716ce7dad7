import type {ReactElement} from 'react';

import {Stack, Text} from '../../../components';
import {createStyles, radius, spacing} from '../../../theme';

export function CredentialValue({label, value}: {label: string; value: string}): ReactElement {
  const styles = useStyles();
  return (
    <Stack gap="xxs" style={styles.box}>
      <Text variant="overline" color="muted">
        {label}
      </Text>
      <Text variant="captionStrong" selectable>
        {value}
      </Text>
    </Stack>
  );
}

const useStyles = createStyles(({colors}) => ({
  box: {padding: spacing.md, borderRadius: radius.control, backgroundColor: colors.surfaceRaised},
}));
