import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {v4 as createUuid} from 'uuid';
import {MAX_STOCK_QTY} from '../../domain';
import {changesSaved} from '../../sync/state/queueSlice';

export interface ReceivedLine {
  productId: string;
  qty: number;
}

/** A supplier delivery that has been scanned but not saved. */
interface StockReceipt {
  /** Assigned with the first line. */
  id?: string;
  /** Latest scan first. */
  lines: ReceivedLine[];
  note: string;
}

const initialState: StockReceipt = {lines: [], note: ''};

function getQty({lines}: StockReceipt, productId: string): number {
  return lines.find(line => line.productId === productId)?.qty ?? 0;
}

/** `meta.newId` becomes the id of a receipt that has none, which keeps the reducers pure. */
type LineAction<Payload> = PayloadAction<Payload, string, {newId: string}>;

function prepareLineAction<Payload>(payload: Payload): Omit<LineAction<Payload>, 'type'> {
  return {payload, meta: {newId: createUuid()}};
}

export const stockReceiptSlice = createSlice({
  name: 'stockReceipt',
  initialState,
  reducers: {
    addReceivedUnit: {
      prepare: prepareLineAction<string>,
      reducer(state, {payload: productId, meta}: LineAction<string>) {
        const qty = Math.min(getQty(state, productId) + 1, MAX_STOCK_QTY);
        state.id ??= meta.newId;
        state.lines = [
          {productId, qty},
          ...state.lines.filter(line => line.productId !== productId),
        ];
      },
    },
    /** An existing line keeps its position. A `qty` below 1 removes it. */
    setReceivedQty: {
      prepare: prepareLineAction<ReceivedLine>,
      reducer(state, {payload, meta}: LineAction<ReceivedLine>) {
        const isListed = getQty(state, payload.productId) > 0;
        const lines = isListed
          ? state.lines.map(line => (line.productId === payload.productId ? payload : line))
          : [payload, ...state.lines];
        state.id ??= meta.newId;
        state.lines = lines.filter(line => line.qty > 0);
      },
    },
    setStockReceiptNote(state, {payload}: PayloadAction<string>) {
      state.note = payload;
    },
    clearStockReceipt: () => initialState,
  },
  // The queue and the draft are separate storage writes. changesSaved is also dispatched when the
  // queue is loaded, so a receipt is cleared even if the app was killed between the two.
  extraReducers: builder =>
    builder.addCase(changesSaved, (state, {payload: changes}) => {
      const {id} = state;
      return id && changes.some(change => change.draft_id === id) ? initialState : state;
    }),
  selectors: {selectReceivedQty: getQty},
});

export const {addReceivedUnit, setReceivedQty, setStockReceiptNote, clearStockReceipt} =
  stockReceiptSlice.actions;
export const {selectReceivedQty} = stockReceiptSlice.selectors;
