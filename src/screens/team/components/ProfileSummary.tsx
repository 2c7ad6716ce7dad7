import type {ReactElement} from 'react';
import {Avatar, Row, Stack, Text} from '../../../components';
import type {Role} from '../../../domain';
import {RoleTag} from './RoleTag';

interface ProfileSummaryProps {
  name: string;
  detail: string;
  role?: Role;
}

export function ProfileSummary({name, detail, role}: ProfileSummaryProps): ReactElement {
  return (
    <Row gap="md">
      <Avatar name={name} size={56} />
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
