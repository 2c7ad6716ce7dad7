import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {MAX_STOCK_QTY} from '../../domain';

export interface ReceivedLine {
  productId: string;
  qty: number;
}

/** A supplier delivery that has been scanned but not saved. */
export interface StockReceipt {
  /** Latest scan first. */
  lines: ReceivedLine[];
  note: string;
}

const initialState: StockReceipt = {lines: [], note: ''};

function getQty({lines}: StockReceipt, productId: string): number {
  return lines.find(line => line.productId === productId)?.qty ?? 0;
}

export const stockReceiptSlice = createSlice({
  name: 'stockReceipt',
  initialState,
  reducers: {
    addReceivedUnit(state, {payload: productId}: PayloadAction<string>) {
      const qty = Math.min(getQty(state, productId) + 1, MAX_STOCK_QTY);
      state.lines = [{productId, qty}, ...state.lines.filter(line => line.productId !== productId)];
    },
    /** A `qty` below 1 removes the line. */
    setReceivedQty(state, {payload}: PayloadAction<ReceivedLine>) {
      state.lines = state.lines
        .map(line => (line.productId === payload.productId ? payload : line))
        .filter(line => line.qty > 0);
    },
    setStockReceiptNote(state, {payload}: PayloadAction<string>) {
      state.note = payload;
    },
    clearStockReceipt: () => initialState,
  },
  selectors: {selectReceivedQty: getQty},
});

export const {addReceivedUnit, setReceivedQty, setStockReceiptNote, clearStockReceipt} =
  stockReceiptSlice.actions;
export const {selectReceivedQty} = stockReceiptSlice.selectors;
