import type {Member} from '../../domain';
import {generatedApi} from '../../services/generatedApi';

const INVITE_TAGS = ['Invites'] as const;

const inviteApi = generatedApi.enhanceEndpoints({
  addTagTypes: INVITE_TAGS,
  endpoints: {
    listExpiredInvites: {providesTags: INVITE_TAGS},
    sendInvite: {invalidatesTags: INVITE_TAGS},
  },
});

export const {useSendInviteMutation} = inviteApi;

/** False until the server has answered. */
export function useIsInviteExpired(member: Member | undefined): boolean {
  const isInvited = member?.status === 'invited';
  const {data} = inviteApi.useListExpiredInvitesQuery(undefined, {skip: !isInvited});
  return isInvited && data !== undefined && data.member_ids.includes(member.id);
}
