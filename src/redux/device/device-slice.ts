import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const deviceSlice = createSlice({
  name: 'device',
  // What the phone reports. It words messages, but never decides whether a request is attempted.
  initialState: { isOnline: true },
  reducers: {
    connectivityChanged(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
  },
});

export const { connectivityChanged } = deviceSlice.actions;
