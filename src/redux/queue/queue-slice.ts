import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import {
  getItemKey,
  type QueuedPhoto,
  type QueuedRecord,
  type QueueItem,
} from './queue-format';
import type { StoredQueue } from './queue-storage';

/** A copy of the stored queue of the current account. Both lists are ordered by `sequence`. */
export interface QueueState {
  records: QueuedRecord[];
  photos: QueuedPhoto[];
  damagedKeys: string[];
}

const initialState: QueueState = { records: [], photos: [], damagedKeys: [] };

function replaceItems<Item extends QueueItem>(
  items: Item[],
  removed: readonly Item[],
  added: readonly Item[],
): Item[] {
  if (removed.length + added.length === 0) {
    return items;
  }
  const removedKeys = new Set([...removed, ...added].map(getItemKey));
  return [
    ...items.filter(item => !removedKeys.has(getItemKey(item))),
    ...added,
  ].sort((left, right) => left.sequence - right.sequence);
}

function changeItems(
  state: QueueState,
  removed: readonly QueueItem[],
  added: readonly QueueItem[],
): QueueState {
  const isRecord = (item: QueueItem): item is QueuedRecord =>
    item.type === 'record';
  const isPhoto = (item: QueueItem): item is QueuedPhoto =>
    item.type === 'photo';
  return {
    ...state,
    records: replaceItems(
      state.records,
      removed.filter(isRecord),
      added.filter(isRecord),
    ),
    photos: replaceItems(
      state.photos,
      removed.filter(isPhoto),
      added.filter(isPhoto),
    ),
  };
}

export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    queueLoaded: (_state, { payload }: PayloadAction<StoredQueue>) =>
      changeItems(
        { ...initialState, damagedKeys: payload.damagedKeys },
        [],
        payload.items,
      ),
    itemsStored: (state, { payload }: PayloadAction<readonly QueueItem[]>) =>
      changeItems(original(state) ?? state, [], payload),
    itemsRemoved: (state, { payload }: PayloadAction<readonly QueueItem[]>) =>
      changeItems(original(state) ?? state, payload, []),
  },
});

export const { queueLoaded, itemsStored, itemsRemoved } = queueSlice.actions;
