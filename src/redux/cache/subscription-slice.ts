import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** `unreachable`: the server has not answered in time. `error`: it has ended the subscription. */
export type SubscriptionFailure = 'unreachable' | 'error';

const initialState: Record<string, SubscriptionFailure> = {};

/** The failure of each subscription that has one, by query key. */
export const subscriptionSlice = createSlice({
  name: 'subscriptions',
  initialState,
  reducers: {
    subscriptionFailed(
      state,
      { payload }: PayloadAction<{ key: string; failure: SubscriptionFailure }>,
    ) {
      state[payload.key] = payload.failure;
    },
    subscriptionFailureCleared(state, { payload: key }: PayloadAction<string>) {
      delete state[key];
    },
  },
});

export const { subscriptionFailed, subscriptionFailureCleared } =
  subscriptionSlice.actions;
