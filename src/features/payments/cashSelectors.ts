import {createSelector} from '@reduxjs/toolkit';
import {isActiveDriver} from '../../domain';
import {selectMembers} from '../../sync';

/** Active drivers, and former drivers who have not handed in their cash. */
export const selectCashHolders = createSelector([selectMembers], members =>
  members.filter(member => isActiveDriver(member) || member.cash_in_hand_cents !== 0),
);
