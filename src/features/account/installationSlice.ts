import {createSlice} from '@reduxjs/toolkit';
import {v4 as createUuid} from 'uuid';

/** The server recognises the phone that signed up by this id. */
export const installationSlice = createSlice({
  name: 'installation',
  initialState: () => ({deviceId: createUuid()}),
  reducers: {},
  selectors: {selectDeviceId: state => state.deviceId},
});

export const {selectDeviceId} = installationSlice.selectors;
