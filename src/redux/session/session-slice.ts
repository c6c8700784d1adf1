import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { StoredSession } from './session-format';

/** `passwordRequired` keeps the account's cache and queue: after a lockout, or if no PIN was set. */
export type SessionStage =
  'signedOut' | 'passwordRequired' | 'pinSetup' | 'locked' | 'unlocked';

export interface SessionState extends StoredSession {
  stage: SessionStage;
  /** Without network, a user whose sign-in has expired may go on clocking. */
  isSignInPostponed: boolean;
}

const initialState: SessionState = {
  stage: 'signedOut',
  account: null,
  lock: null,
  isExpired: false,
  isSignInPostponed: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionChanged: (state, action: PayloadAction<Partial<SessionState>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

export const { sessionChanged } = sessionSlice.actions;
