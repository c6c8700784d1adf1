import { useEffect, useState } from 'react';
import { isPhotoKey } from '../domain/media-content';
import { MINUTE_MS, SECOND_MS } from '../domain/time/units';
import { selectIsOnline } from '../redux/device/device-selectors';
import type { MediaResult } from '../redux/media/media-cache';
import { evictMedia, loadMediaFile } from '../redux/media/media-thunks';
import { useAppDispatch } from './useAppDispatch';
import { useAppSelector } from './useAppSelector';

const FIRST_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = MINUTE_MS;

/** `uploading` is a photo that its sender has not uploaded yet. `missing` is any other file that the server lacks. */
export type MediaFileStatus =
  'loading' | 'ready' | 'offline' | 'uploading' | 'missing' | 'failed';

interface MediaFileState {
  status: MediaFileStatus;
  /** `null` unless `status` is `ready`. */
  uri: string | null;
  /** The downloaded fraction, from 0 to 1. */
  progress: number;
}

export interface MediaFile extends MediaFileState {
  retry(): void;
  /** For a view's `onError`: evicts the file, and sets `status` to `failed`. */
  reportRenderError(): void;
}

const LOADING: MediaFileState = { status: 'loading', uri: null, progress: 0 };
const FAILED: MediaFileState = { ...LOADING, status: 'failed' };

function toFileState(key: string, result: MediaResult): MediaFileState {
  switch (result.status) {
    case 'ready':
      return { ...result, progress: 1 };
    case 'missing':
      return { ...LOADING, status: isPhotoKey(key) ? 'uploading' : 'missing' };
    case 'offline':
      return { ...LOADING, status: 'offline' };
    case 'failed':
    case 'cancelled':
      return FAILED;
  }
}

/** Provides the local file of `key`. It retries on reconnect, and with back-off while the file may still arrive. */
export function useMediaFile(key: string): MediaFile {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const [retryCount, setRetryCount] = useState(0);
  // Tagged with its key, so that a recycled list row never shows the previous row's file.
  const [tagged, setTagged] = useState({ key, state: LOADING });
  const state = tagged.key === key ? tagged.state : LOADING;

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function onProgress(progress: number): void {
      if (!signal.aborted) {
        setTagged({ key, state: { ...LOADING, progress } });
      }
    }

    async function loadFile(retryDelayMs: number): Promise<void> {
      const result = await dispatch(loadMediaFile(key, { signal, onProgress }));
      if (signal.aborted) {
        return;
      }
      const nextState = toFileState(key, result);
      setTagged({ key, state: nextState });
      if (['offline', 'uploading'].includes(nextState.status)) {
        const nextDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
        timer = setTimeout(() => loadFile(nextDelayMs), retryDelayMs);
      }
    }

    void loadFile(FIRST_RETRY_DELAY_MS);
    return () => {
      controller.abort();
      clearTimeout(timer);
    };
    // A change of `isOnline` or `retryCount` restarts the attempts.
  }, [dispatch, isOnline, key, retryCount]);

  function retry(): void {
    setTagged({ key, state: LOADING });
    setRetryCount(count => count + 1);
  }

  async function handleRenderError(): Promise<void> {
    // The sender moves a photo after its upload, so a stale URI does not prove damage.
    let nextState = toFileState(key, await dispatch(loadMediaFile(key)));
    if (nextState.uri === state.uri) {
      await dispatch(evictMedia(key));
      nextState = FAILED;
    }
    setTagged(current =>
      current.key === key ? { key, state: nextState } : current,
    );
  }

  return { ...state, retry, reportRenderError: handleRenderError };
}
