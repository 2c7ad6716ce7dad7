import type {ReactElement, ReactNode} from 'react';

import {Card, Icon, IconTile, Row, Stack, Tag, Text, type IconName} from '../../../components';
import {useFormatter} from '../../../features/business/useFormatter';
import {joinDetails} from '../../../formatting';
import type {ChannelConnection} from '../../../services/generatedApi';
import type {Tone} from '../../../theme';
import {KIND_APPEARANCE} from '../labels';

function getStatusTag({
  revoked_at,
  signature_failed_at,
  deliveries: [lastDelivery],
}: ChannelConnection): {label: string; tone: Tone; icon: IconName} {
  if (revoked_at) {
    return {label: 'Revoked', tone: 'neutral', icon: 'link-variant-off'};
  }
  if (signature_failed_at || lastDelivery?.outcome === 'failed') {
    return {label: 'Needs attention', tone: 'danger', icon: 'alert-circle-outline'};
  }
  return lastDelivery
    ? {label: 'Connected', tone: 'success', icon: 'check'}
    : {label: 'Waiting for an order', tone: 'info', icon: 'clock-outline'};
}

interface ConnectionCardProps {
  connection: ChannelConnection;
  onPress?: () => void;
  children?: ReactNode;
}

export function ConnectionCard({connection, onPress, children}: ConnectionCardProps): ReactElement {
  const {formatRelativeTime} = useFormatter();
  const {label, icon, tone} = KIND_APPEARANCE[connection.kind];
  const [lastDelivery] = connection.deliveries;
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <IconTile icon={icon} tone={connection.revoked_at ? 'neutral' : tone} size={52} />
        <Stack gap="xs" fill>
          <Text variant="subheading" numberOfLines={2}>
            {connection.name}
          </Text>
          <Text variant="caption" color="muted">
            {joinDetails(
              label,
              lastDelivery && `active ${formatRelativeTime(lastDelivery.received_at)}`,
            )}
          </Text>
          <Row>
            <Tag {...getStatusTag(connection)} />
          </Row>
        </Stack>
        {onPress && <Icon name="chevron-right" color="muted" />}
      </Row>
      {children}
    </Card>
  );
}
