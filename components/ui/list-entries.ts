export type ListSection = { title: string; detail?: string };

export type ListEntry<Item> =
  | { type: "section"; key: string; section: ListSection }
  | { type: "item"; key: string; item: Item; isFirst: boolean; isLast: boolean };

/** Flattens items for a virtualized list. Consecutive items with one title form a section. */
export function buildListEntries<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
  getSection?: (item: Item) => ListSection,
): ListEntry<Item>[] {
  const sections = items.map((item) => getSection?.(item));
  return items.flatMap((item, index): ListEntry<Item>[] => {
    const key = getKey(item);
    const section = sections[index];
    const isFirst = index === 0 || sections[index - 1]?.title !== section?.title;
    const isLast = index === items.length - 1 || sections[index + 1]?.title !== section?.title;
    const itemEntry = { type: "item", key, item, isFirst, isLast } as const;
    return section && isFirst
      ? [{ type: "section", key: `section-${key}`, section }, itemEntry]
      : [itemEntry];
  });
}
