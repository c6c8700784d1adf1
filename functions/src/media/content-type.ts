const SIGNATURES = [
  { contentType: 'image/jpeg', bytes: Buffer.from('ffd8ff', 'hex') },
  { contentType: 'image/png', bytes: Buffer.from('89504e470d0a1a0a', 'hex') },
  { contentType: 'application/pdf', bytes: Buffer.from('%PDF-') },
] as const;

export type MediaContentType = (typeof SIGNATURES)[number]['contentType'];

/** Identifies JPEG, PNG and PDF by their magic bytes. Returns `null` for anything else. */
export function detectContentType(content: Buffer): MediaContentType | null {
  const signature = SIGNATURES.find(({ bytes }) =>
    bytes.equals(content.subarray(0, bytes.length)),
  );
  return signature?.contentType ?? null;
}
