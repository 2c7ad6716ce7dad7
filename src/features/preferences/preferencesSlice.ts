import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export type ThemeMode = 'system' | 'light' | 'dark';

interface PreferencesState {
  themeMode: ThemeMode;
  areSoundsEnabled: boolean;
}

const initialState: PreferencesState = {themeMode: 'system', areSoundsEnabled: true};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    setThemeMode(state, {payload}: PayloadAction<ThemeMode>) {
      state.themeMode = payload;
    },
    setSoundsEnabled(state, {payload}: PayloadAction<boolean>) {
      state.areSoundsEnabled = payload;
    },
  },
  selectors: {
    selectThemeMode: state => state.themeMode,
    selectAreSoundsEnabled: state => state.areSoundsEnabled,
  },
});

export const {setThemeMode, setSoundsEnabled} = preferencesSlice.actions;
export const {selectThemeMode, selectAreSoundsEnabled} = preferencesSlice.selectors;
