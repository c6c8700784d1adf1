import { readFileSync, statSync } from 'node:fs';
import {
  detectContentType,
  type MediaContentType,
} from '../functions/src/media/content-type';
import { AdminError } from './operations/errors';
import type { MediaFile } from './operations/media';

export const MAX_FILE_BYTES = 20 * 1024 * 1024;

const CONTENT_TYPES: Record<'image' | 'pdf', MediaContentType[]> = {
  image: ['image/jpeg', 'image/png'],
  pdf: ['application/pdf'],
};
export type MediaKind = keyof typeof CONTENT_TYPES;

export function readInputFile(path: string): Buffer {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats) {
    throw new AdminError(`${path}: The file does not exist.`);
  }
  if (!stats.isFile()) {
    throw new AdminError(`${path}: The path is not a regular file.`);
  }
  if (stats.size > MAX_FILE_BYTES) {
    throw new AdminError(
      `${path}: The file has ${stats.size} bytes; the limit is 20 MB (${MAX_FILE_BYTES} bytes).`,
    );
  }
  return readFileSync(path);
}

export function readMediaFile(path: string, kind: MediaKind): MediaFile {
  const file = readInputFile(path);
  const contentType = detectContentType(file);
  if (!contentType || !CONTENT_TYPES[kind].includes(contentType)) {
    throw new AdminError(
      `${path}: The file is incomplete, or its content is not ${CONTENT_TYPES[kind].join(' or ')}.`,
    );
  }
  return file;
}
