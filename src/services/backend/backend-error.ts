import type { RefusalReason } from '../../domain/callables';

/**
 * `network` covers every failure after which the same request may succeed: no connection, a timeout,
 * a server fault. Every other reason is the server's answer.
 */
export type BackendErrorReason = 'network' | RefusalReason;

export class BackendError extends Error {
  readonly reason: BackendErrorReason;

  constructor(reason: BackendErrorReason, detail: string) {
    super(`Back-end request failed with reason ${reason}: ${detail}`);
    this.name = 'BackendError';
    this.reason = reason;
  }
}

export function isNetworkError(error: unknown): boolean {
  return error instanceof BackendError && error.reason === 'network';
}
