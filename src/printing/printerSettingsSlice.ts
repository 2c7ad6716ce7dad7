import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {PrinterConfig, PrintFormat} from './printerConfig';

interface PrinterSettingsState {
  printer: PrinterConfig | null;
  shouldPrintLabelWhenPacked: boolean;
}

const initialState: PrinterSettingsState = {printer: null, shouldPrintLabelWhenPacked: false};

export const printerSettingsSlice = createSlice({
  name: 'printerSettings',
  initialState,
  reducers: {
    setPrinter(state, {payload}: PayloadAction<PrinterConfig>) {
      state.printer = payload;
    },
    updatePrintFormat(state, {payload}: PayloadAction<Partial<PrintFormat>>) {
      state.printer = state.printer && {...state.printer, ...payload};
    },
    setPrintLabelWhenPacked(state, {payload}: PayloadAction<boolean>) {
      state.shouldPrintLabelWhenPacked = payload;
    },
    forgetPrinter: () => initialState,
  },
  selectors: {
    selectPrinter: state => state.printer,
    selectShouldPrintLabelWhenPacked: state => state.shouldPrintLabelWhenPacked,
  },
});

export const {setPrinter, updatePrintFormat, setPrintLabelWhenPacked, forgetPrinter} =
  printerSettingsSlice.actions;
export const {selectPrinter, selectShouldPrintLabelWhenPacked} = printerSettingsSlice.selectors;
