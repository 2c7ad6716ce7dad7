import {createSelector} from '@reduxjs/toolkit';
import {isLastAdmin, type Member} from '../../domain';
import type {RootState} from '../../store';
import {selectBusiness, selectCurrentMember, selectMembers, selectOpenOrders} from '../../sync';

export const selectActiveMembers = createSelector([selectMembers], members =>
  members.filter(member => member.status === 'active'),
);

export const selectInvitedMembers = createSelector([selectMembers], members =>
  members.filter(member => member.status === 'invited'),
);

export function selectDriverOrderCount(state: RootState, memberId: string): number {
  return selectOpenOrders(state).filter(order => order.driver_member_id === memberId).length;
}

export function selectIsLastAdmin(state: RootState, member: Member | undefined): boolean {
  return member !== undefined && isLastAdmin(member, selectMembers(state));
}

/** The last Admin first appoints another, or requests the deletion of the business. */
export function selectCanLeaveBusiness(state: RootState): boolean {
  return (
    !selectIsLastAdmin(state, selectCurrentMember(state)) ||
    Boolean(selectBusiness(state)?.deletion_requested_at)
  );
}
