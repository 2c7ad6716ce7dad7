import type {ReactElement} from 'react';
import {Tag} from '../../../components';
import type {Role} from '../../../domain';
import {ROLE_DETAILS} from '../../../features/team/roles';
import {ROLE_LABELS} from '../../../formatting';

export function RoleTag({role}: {role: Role}): ReactElement {
  const {icon, tone} = ROLE_DETAILS[role];
  return <Tag label={ROLE_LABELS[role]} icon={icon} tone={tone} />;
}
