import type { Backend } from '../../../src/services/backend/backend';
import { BackendError } from '../../../src/services/backend/backend-error';
import {
  MediaError,
  type MediaStore,
} from '../../../src/services/media/media-store';

export const NETWORK_STATES = [
  'online',
  'outage',
  'stall',
  'lostAcknowledgement',
] as const;
export type NetworkState = (typeof NETWORK_STATES)[number];

/**
 * Injects faults between the store and the real adapters. A stall is reported as its timeout at once,
 * and the stalled request reaches the server later, through `deliverLateRequests`.
 */
export class FaultyNetwork {
  private state: NetworkState = 'online';
  private lateRequests: (() => Promise<unknown>)[] = [];
  private heldSnapshots: (() => void)[] = [];

  setState(state: NetworkState) {
    this.state = state;
    if (state === 'online') {
      this.heldSnapshots.splice(0).forEach(deliver => deliver());
    }
  }

  /** The app has given up on these requests, so it never learns their answers. */
  async deliverLateRequests() {
    await Promise.allSettled(
      this.lateRequests.splice(0).map(request => request()),
    );
  }

  private async send<Result>(
    request: () => Promise<Result>,
    timeoutError: Error,
  ): Promise<Result> {
    if (this.state === 'online') {
      return request();
    }
    if (this.state === 'stall') {
      this.lateRequests = [...this.lateRequests.slice(-2), request];
    }
    if (this.state === 'lostAcknowledgement') {
      await Promise.allSettled([request()]);
    }
    throw timeoutError;
  }

  wrapBackend(backend: Backend): Backend {
    const timeoutError = new BackendError('network', 'injected fault');
    return {
      ...backend,
      writeRecords: (...parameters) =>
        this.send(() => backend.writeRecords(...parameters), timeoutError),
      readRecord: write =>
        this.send(() => backend.readRecord(write), timeoutError),
      subscribe: (query, observer) => {
        let isSubscribed = true;
        const unsubscribe = backend.subscribe(query, {
          onError: observer.onError,
          onDocuments: documents => {
            this.heldSnapshots.push(
              () => isSubscribed && observer.onDocuments(documents),
            );
            this.setState(this.state);
          },
        });
        return () => {
          isSubscribed = false;
          unsubscribe();
        };
      },
    };
  }

  wrapMedia(media: MediaStore): MediaStore {
    const timeoutError = new MediaError('network', 'injected fault');
    return {
      upload: (localPath, key) =>
        this.send(() => media.upload(localPath, key), timeoutError),
      download: key => media.download(key),
      delete: key => media.delete(key),
    };
  }
}
