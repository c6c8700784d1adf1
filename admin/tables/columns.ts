export interface Column {
  /** The German header, the English header, then others that are accepted. */
  headers: readonly [string, string, ...string[]];
  isRequired?: boolean;
  /** One value per row of the template. */
  examples?: readonly string[];
}

/** Columns by the name of the field that they fill. */
export type Columns = Record<string, Column>;

const TRANSLITERATIONS: Record<string, string> = {
  ä: 'ae',
  ö: 'oe',
  ü: 'ue',
  ß: 'ss',
};

/** Makes headers and keywords equal that differ in case, spacing, punctuation or the spelling of umlauts. */
export function normalizeKeyword(text: string): string {
  return text
    .normalize('NFC')
    .toLowerCase()
    .replace(/[äöüß]/g, letter => TRANSLITERATIONS[letter] ?? letter)
    .replace(/[^\p{L}\p{N}]/gu, '');
}

export function findField(
  columns: Columns,
  header: string,
): string | undefined {
  const keyword = normalizeKeyword(header);
  return Object.entries(columns).find(([, { headers }]) =>
    headers.some(candidate => normalizeKeyword(candidate) === keyword),
  )?.[0];
}
