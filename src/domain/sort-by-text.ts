import { normalizeSearchText } from './search';

/** Sorts without regard to case and accents. Each text is normalised once, not in every comparison. */
export function sortByText<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
): Item[] {
  return items
    .map(item => ({ item, text: normalizeSearchText(getText(item)) }))
    .sort(
      (left, right) =>
        Number(left.text > right.text) - Number(left.text < right.text),
    )
    .map(({ item }) => item);
}
