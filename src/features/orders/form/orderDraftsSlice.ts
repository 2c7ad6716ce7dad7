import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {DraftLine} from './draftLines';
import type {OrderFormValues} from './orderFormValues';

const MAX_DRAFT_COUNT = 4;

export interface OrderDraft {
  /** Identifies how the form was opened, so that a counter sale leaves a phone order intact. */
  key: string;
  /** Chosen with the draft, so that a draft that outlives its save cannot create a second order. */
  orderId: string;
  values: OrderFormValues;
  lines: DraftLine[];
}

const initialState: {drafts: OrderDraft[]} = {drafts: []};

export const orderDraftsSlice = createSlice({
  name: 'orderDrafts',
  initialState,
  reducers: {
    saveOrderDraft(state, {payload: draft}: PayloadAction<OrderDraft>) {
      const otherDrafts = state.drafts.filter(({key}) => key !== draft.key);
      state.drafts = [...otherDrafts, draft].slice(-MAX_DRAFT_COUNT);
    },
    removeOrderDraft(state, {payload: draftKey}: PayloadAction<string>) {
      state.drafts = state.drafts.filter(({key}) => key !== draftKey);
    },
  },
  selectors: {
    selectOrderDraft: (state, draftKey: string) => state.drafts.find(({key}) => key === draftKey),
  },
});

export const {saveOrderDraft, removeOrderDraft} = orderDraftsSlice.actions;
export const {selectOrderDraft} = orderDraftsSlice.selectors;
