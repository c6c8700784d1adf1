import pMap from 'p-map';
import { detectContentType } from '../../functions/src/media/content-type';
import { getPublicMediaKey } from '../../src/domain/media-keys';
import { REQUEST_CONCURRENCY } from './changes';
import type { AdminContext } from './context';
import { AdminError } from './errors';
import { hashContent } from './keys';

const EXTENSIONS_BY_CONTENT_TYPE: Record<string, string> = {
  'application/pdf': 'pdf',
  'image/jpeg': 'jpg',
  'image/png': 'png',
};

/** The content of a PDF, JPEG or PNG file. */
export type MediaFile = Buffer;

/** Files by media key. */
export type Uploads = Map<string, MediaFile>;

function getContentType(file: MediaFile): string {
  const contentType = detectContentType(file);
  if (!contentType) {
    throw new AdminError('The file is not a complete PDF, JPEG or PNG.');
  }
  return contentType;
}

/** The name is a hash of the content, because the app caches a file by its key. */
export function getStoredFileName(file: MediaFile): string {
  return `${hashContent(file)}.${EXTENSIONS_BY_CONTENT_TYPE[getContentType(file)]}`;
}

export function getPublicFileKey(companyId: string, file: MediaFile): string {
  return getPublicMediaKey(companyId, getStoredFileName(file));
}

export async function uploadFiles(
  { bucket, onProgress }: AdminContext,
  uploads: Uploads,
): Promise<void> {
  let uploadedCount = 0;
  await pMap(
    uploads,
    async ([key, file]) => {
      await bucket.create(key, file, getContentType(file));
      uploadedCount += 1;
      onProgress?.(uploadedCount, uploads.size);
    },
    { concurrency: REQUEST_CONCURRENCY },
  );
}
