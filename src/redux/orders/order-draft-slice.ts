import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { mergeLines, putLine } from '../../domain/order-draft';
import type { Order, OrderLine } from '../../domain/schemas/order';
import { cacheReset } from '../cache/cache-slice';

interface OrderDraftState {
  lines: OrderLine[];
  /** `null` until the user has chosen a site. */
  siteId: string | null;
}

const initialState: OrderDraftState = { lines: [], siteId: null };

export const orderDraftSlice = createSlice({
  name: 'orderDraft',
  initialState,
  reducers: {
    /** A `qty` of 0 removes the line. The site of an emptied draft must not carry over to the next order. */
    draftLineChanged(state, { payload: line }: PayloadAction<OrderLine>) {
      const lines = putLine(state.lines, line);
      return lines.length === 0 ? initialState : { ...state, lines };
    },
    draftSiteChosen(state, { payload: siteId }: PayloadAction<string>) {
      state.siteId = siteId;
    },
    orderRepeated(state, { payload: order }: PayloadAction<Order>) {
      state.lines = mergeLines(state.lines, order.lines);
      state.siteId ??= order.siteId;
    },
    draftCleared: () => initialState,
  },
  extraReducers: builder => builder.addCase(cacheReset, () => initialState),
});

export const {
  draftLineChanged,
  draftSiteChosen,
  orderRepeated,
  draftCleared,
} = orderDraftSlice.actions;
