import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

interface PickListState {
  orderIds: string[];
  /** A quantity instead of a flag, so that an item is unticked when an order edit adds units. */
  pickedQtyByProductId: Record<string, number>;
}

const initialState: PickListState = {orderIds: [], pickedQtyByProductId: {}};

export const pickListSlice = createSlice({
  name: 'pickList',
  initialState,
  reducers: {
    startPickList: (_state, {payload}: PayloadAction<string[]>) => ({
      ...initialState,
      orderIds: payload,
    }),
    setPickedQty(state, {payload}: PayloadAction<{productId: string; qty: number}>) {
      state.pickedQtyByProductId[payload.productId] = payload.qty;
    },
  },
});

export const {startPickList, setPickedQty} = pickListSlice.actions;
