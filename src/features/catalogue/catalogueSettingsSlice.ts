import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

type CatalogueLayout = 'grid' | 'list';

const initialState: {layout: CatalogueLayout} = {layout: 'grid'};

export const catalogueSettingsSlice = createSlice({
  name: 'catalogueSettings',
  initialState,
  reducers: {
    setCatalogueLayout(state, {payload}: PayloadAction<CatalogueLayout>) {
      state.layout = payload;
    },
  },
  selectors: {selectIsGridLayout: state => state.layout === 'grid'},
});

export const {setCatalogueLayout} = catalogueSettingsSlice.actions;
export const {selectIsGridLayout} = catalogueSettingsSlice.selectors;
