export type MediaFormat = 'jpeg' | 'png' | 'pdf';

/** The PDF standard allows the end marker anywhere in the last 1,024 bytes. */
export const SAMPLE_BYTE_COUNT = 1024;

interface FormatMarkers {
  format: MediaFormat;
  signature: string;
  endMarker: string;
}

const FORMAT_MARKERS: readonly FormatMarkers[] = [
  { format: 'jpeg', signature: '\xFF\xD8\xFF', endMarker: '\xFF\xD9' },
  { format: 'png', signature: '\x89PNG\r\n\x1A\n', endMarker: 'IEND' },
  { format: 'pdf', signature: '%PDF-', endMarker: '%%EOF' },
];

/** Returns `null` for a truncated file or another format. `head` and `tail` have one character per byte. */
export function getMediaFormat(head: string, tail: string): MediaFormat | null {
  const markers = FORMAT_MARKERS.find(
    ({ signature, endMarker }) =>
      head.startsWith(signature) && tail.includes(endMarker),
  );
  return markers?.format ?? null;
}

/** A photo is uploaded after the record that names it, so its key can exist before its content. */
export function isPhotoKey(key: string): boolean {
  return /^companies\/[^/]+\/(threads|users\/[^/]+\/photos)\//.test(key);
}
