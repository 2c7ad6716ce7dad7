import type {ReactElement} from 'react';
import {ROLE_DETAILS} from '../../../features/team/roles';
import type {InviteSummary} from '../../../services/generatedApi';
import {ProfileSummary} from '../../components/account/ProfileSummary';

export function InviteRow({invite: {business_name, role}}: {invite: InviteSummary}): ReactElement {
  return (
    <ProfileSummary name={business_name} detail={ROLE_DETAILS[role].description} role={role} />
  );
}
