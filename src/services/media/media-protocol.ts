import { MediaError, type MediaErrorReason } from './media-store';

const ERROR_REASONS_BY_STATUS: Record<number, MediaErrorReason | undefined> = {
  // The server accepts no request for a malformed key, so a retry cannot succeed.
  400: 'forbidden',
  401: 'session_expired',
  403: 'forbidden',
  404: 'not_found',
  409: 'conflict',
  413: 'too_large',
  415: 'not_an_image',
};

export function getMediaUrl(functionsUrl: string, key: string): string {
  return `${functionsUrl}/media?key=${encodeURIComponent(key)}`;
}

export function getAuthorizationHeaders(
  idToken: string,
): Record<string, string> {
  return { Authorization: `Bearer ${idToken}` };
}

/** Throws a `MediaError` unless `status` is 200 or 204. An unlisted status, such as 503, is retryable. */
export function assertSuccessStatus(status: number, key: string): void {
  if (status === 200 || status === 204) {
    return;
  }
  throw new MediaError(
    ERROR_REASONS_BY_STATUS[status] ?? 'network',
    `HTTP status ${status} for key ${key}`,
  );
}

/** Holds unfinished downloads. It is inside the media cache's directory, which sign-out removes. */
export const DOWNLOAD_DIRECTORY = 'media/downloads';
