import {
  getMediaFormat,
  SAMPLE_BYTE_COUNT,
} from '../../../src/domain/media-content';

const CONTENT_TYPES = {
  jpeg: 'image/jpeg',
  png: 'image/png',
  pdf: 'application/pdf',
} as const;

export type MediaContentType =
  (typeof CONTENT_TYPES)[keyof typeof CONTENT_TYPES];

/** Identifies a complete JPEG, PNG or PDF file by its magic bytes. Returns `null` for anything else. */
export function detectContentType(content: Buffer): MediaContentType | null {
  const format = getMediaFormat(
    content.subarray(0, SAMPLE_BYTE_COUNT).toString('latin1'),
    content.subarray(-SAMPLE_BYTE_COUNT).toString('latin1'),
  );
  return format && CONTENT_TYPES[format];
}
