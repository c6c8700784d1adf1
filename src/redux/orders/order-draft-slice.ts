import { createSlice } from '@reduxjs/toolkit';
import { cacheReset } from '../cache/cache-slice';

const initialState = {};

export const orderDraftSlice = createSlice({
  name: 'orderDraft',
  initialState,
  reducers: {},
  extraReducers: builder => builder.addCase(cacheReset, () => initialState),
});
