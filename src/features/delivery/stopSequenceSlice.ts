import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** The sequence in which this phone's driver has chosen to visit their stops. */
export const stopSequenceSlice = createSlice({
  name: 'stopSequence',
  initialState: {orderIds: [] as string[]},
  reducers: {
    setStopSequence: (_state, {payload}: PayloadAction<string[]>) => ({orderIds: payload}),
  },
});

export const {setStopSequence} = stopSequenceSlice.actions;
