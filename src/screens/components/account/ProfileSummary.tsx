import type {ReactElement} from 'react';
import {Avatar, IconTile, Row, Stack, Text, type IconName} from '../../../components';
import type {Role} from '../../../domain';
import {RoleTag} from './RoleTag';

interface ProfileSummaryProps {
  name: string;
  detail: string;
  role?: Role;
  /** Replaces the initials. */
  icon?: IconName;
}

export function ProfileSummary({name, detail, role, icon}: ProfileSummaryProps): ReactElement {
  return (
    <Row gap="md">
      {icon ? (
        <IconTile icon={icon} tone="neutral" size={56} isRound />
      ) : (
        <Avatar name={name} size={56} />
      )}
      <Stack gap="xs" fill>
        <Text variant="subheading" numberOfLines={3}>
          {name}
        </Text>
        <Text variant="caption" color="muted">
          {detail}
        </Text>
        {role && (
          <Row>
            <RoleTag role={role} />
          </Row>
        )}
      </Stack>
    </Row>
  );
}
