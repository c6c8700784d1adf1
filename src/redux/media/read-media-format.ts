import {
  getMediaFormat,
  SAMPLE_BYTE_COUNT,
  type MediaFormat,
} from '../../domain/media-content';
import type { FileInfo, Files } from '../../services/files/files';

/** Returns `null` for an empty, truncated or unsupported file. */
export async function readMediaFormat(
  files: Files,
  { path, sizeBytes }: FileInfo,
): Promise<MediaFormat | null> {
  if (sizeBytes === 0) {
    return null;
  }
  const byteCount = Math.min(SAMPLE_BYTE_COUNT, sizeBytes);
  const head = await files.readBytes(path, 0, byteCount);
  const tail = await files.readBytes(path, sizeBytes - byteCount, byteCount);
  return getMediaFormat(head, tail);
}
