const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Lowercase letters that Unicode does not decompose into a base letter and a mark. */
const LETTER_REPLACEMENTS: Readonly<Record<string, string>> = {
  ß: 'ss',
  ı: 'i',
  ł: 'l',
  đ: 'd',
  ø: 'o',
  ς: 'σ',
};
const REPLACED_LETTERS = new RegExp(
  `[${Object.keys(LETTER_REPLACEMENTS).join('')}]`,
  'g',
);

/** Removes case and accents from `text`. */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(REPLACED_LETTERS, letter => LETTER_REPLACEMENTS[letter] ?? letter);
}

/**
 * Returns a function that lists the items whose text contains every word of a search text, in their
 * original order. The items are normalised once, so keep the function for as long as `items` is unchanged.
 */
export function createSearch<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
): (searchText: string) => Item[] {
  const indexedItems = items.map(item => ({
    item,
    text: normalizeSearchText(getText(item)),
  }));
  return searchText => {
    const words = normalizeSearchText(searchText).split(/\s+/);
    return indexedItems
      .filter(({ text }) => words.every(word => text.includes(word)))
      .map(({ item }) => item);
  };
}
