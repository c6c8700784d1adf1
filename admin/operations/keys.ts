import { createHash } from 'node:crypto';
import type { InputIssue } from './errors';

const ID_LENGTH = 24;

/** Makes names equal that differ only in letter case, spacing or Unicode composition. */
function normalizeName(name: string): string {
  return name.normalize('NFC').trim().replace(/\s+/g, ' ').toLowerCase();
}

/** Spreadsheets drop leading zeros, so `0042` and `42` are the same personnel number. */
export function normalizePersonnelNumber(personnelNumber: string): string {
  return normalizeName(personnelNumber).replace(/^0+(?=.)/, '');
}

/** Returns a document id that depends only on `keyParts`, so that a repeated import finds its documents. */
export function deriveId(...keyParts: readonly string[]): string {
  return hashContent(JSON.stringify(keyParts.map(normalizeName)));
}

export function hashContent(content: string | Uint8Array): string {
  return createHash('sha256').update(content).digest('hex').slice(0, ID_LENGTH);
}

export function indexById<Document extends { id: string }>(
  documents: readonly Document[],
): Map<string, Document> {
  return new Map(documents.map(document => [document.id, document]));
}

/** Reports each input whose key an earlier input has. `keys` holds one key per input. */
export function findDuplicateKeys(
  keys: readonly string[],
  field: string,
  message: string,
): InputIssue[] {
  const seenKeys = new Set<string>();
  return keys.flatMap((key, inputIndex) => {
    const isDuplicate = seenKeys.has(key);
    seenKeys.add(key);
    return isDuplicate ? [{ inputIndex, field, message }] : [];
  });
}
