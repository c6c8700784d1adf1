import type { CoverRequest } from '../domain/schemas/cover-request';

/** The requests that the user can still answer. */
export function useOpenCoverRequests(): CoverRequest[] {
  return [];
}
