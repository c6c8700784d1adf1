import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '../../domain/schemas/language';

export type ThemePreference = 'system' | 'light' | 'dark';

/** The settings of this phone. They outlast a sign-out. */
export interface Settings {
  /** `null` until the user chooses one. */
  language: Language | null;
  theme: ThemePreference;
  areRemindersEnabled: boolean;
  hasSeenLocationNotice: boolean;
}

const initialState: Settings = {
  language: null,
  theme: 'system',
  areRemindersEnabled: true,
  hasSeenLocationNotice: false,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (state, action: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

export const { settingsChanged } = settingsSlice.actions;
