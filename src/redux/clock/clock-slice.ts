import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { cacheReset } from '../cache/cache-slice';

/** The sheet that a clock event has opened. */
export interface ClockPrompt {
  type: 'locationNotice' | 'afterPhotoWarning' | 'summary';
  entryId: string;
}

interface ClockState {
  /** One element for each position that may still arrive. */
  locatingEntryIds: string[];
  prompt: ClockPrompt | null;
}

const initialState: ClockState = { locatingEntryIds: [], prompt: null };

export const clockSlice = createSlice({
  name: 'clock',
  initialState,
  reducers: {
    locatingStarted(state, { payload: entryId }: PayloadAction<string>) {
      state.locatingEntryIds.push(entryId);
    },
    locatingFinished(state, { payload: entryId }: PayloadAction<string>) {
      const finishedIndex = state.locatingEntryIds.indexOf(entryId);
      state.locatingEntryIds = state.locatingEntryIds.filter(
        (_, index) => index !== finishedIndex,
      );
    },
    promptChanged(state, action: PayloadAction<ClockPrompt | null>) {
      state.prompt = action.payload;
    },
  },
  extraReducers: builder => builder.addCase(cacheReset, () => initialState),
});

export const { locatingStarted, locatingFinished, promptChanged } =
  clockSlice.actions;
