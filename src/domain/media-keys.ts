import type { Identity } from './schemas/user';

export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;

type Owner = Pick<Identity, 'companyId' | 'userId'>;

// The content behind a key never changes, so the app caches by key. A new file needs a new key.

export function getPublicMediaKey(companyId: string, fileName: string): string {
  return `companies/${companyId}/public/${fileName}`;
}

export function getUserDocumentKey(
  { companyId, userId }: Owner,
  fileName: string,
): string {
  return `companies/${companyId}/users/${userId}/documents/${fileName}`;
}

export function getUserPhotoKey(
  { companyId, userId }: Owner,
  fileName: string,
): string {
  return `companies/${companyId}/users/${userId}/photos/${fileName}`;
}

export function getThreadPhotoKey(
  { companyId, userId }: Owner,
  threadId: string,
  fileName: string,
): string {
  return `companies/${companyId}/threads/${threadId}/${userId}/${fileName}`;
}
