import {createSelector} from '@reduxjs/toolkit';
import {isActiveDriver, type Member, type Order} from '../../domain';
import type {RootState} from '../../store';
import {selectMemberById, selectMembers} from '../../sync';

/** Active drivers, and former drivers who have not handed in their cash. */
export const selectCashHolders = createSelector([selectMembers], members =>
  members.filter(member => isActiveDriver(member) || member.cash_in_hand_cents !== 0),
);

/** The driver who last took cash for the order. */
export function selectOrderCashHolder(state: RootState, order: Order): Member | undefined {
  return selectMemberById(
    state,
    order.payments.flatMap(payment => payment.holder_member_id ?? []).at(-1),
  );
}
