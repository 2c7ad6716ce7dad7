import type {ComponentProps, ReactElement} from 'react';
import {Row, Stack, Switch, Text} from '../../../components';

type SwitchRowProps = ComponentProps<typeof Switch> & {description: string};

export function SwitchRow({description, ...switchProps}: SwitchRowProps): ReactElement {
  return (
    <Row gap="md">
      <Stack gap="xxs" fill>
        <Text variant="bodyStrong">{switchProps.label}</Text>
        <Text variant="caption" color="muted">
          {description}
        </Text>
      </Stack>
      <Switch {...switchProps} />
    </Row>
  );
}
