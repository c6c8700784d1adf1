export interface Section<Item> {
  title: string;
  items: readonly Item[];
}

export type SectionRow<Item> =
  | { type: 'title'; key: string; title: string }
  | {
      type: 'item';
      key: string;
      item: Item;
      isFirst: boolean;
      isLast: boolean;
    };

/** Flattens `sections` for a virtualised list, without the empty ones. */
export function listSectionRows<Item>(
  sections: readonly Section<Item>[],
  getKey: (item: Item) => string,
): SectionRow<Item>[] {
  return sections
    .filter(({ items }) => items.length > 0)
    .flatMap(({ title, items }): SectionRow<Item>[] => [
      { type: 'title', key: title, title },
      ...items.map((item, index): SectionRow<Item> => ({
        type: 'item',
        key: getKey(item),
        item,
        isFirst: index === 0,
        isLast: index === items.length - 1,
      })),
    ]);
}
