import Fuse from "fuse.js";

/** Returns the fuzzy matches for `searchText`, best first, or all items when it is blank. */
export function searchItems<Item>(
  items: readonly Item[],
  keys: (keyof Item & string)[],
  searchText: string,
): readonly Item[] {
  const pattern = searchText.trim();
  if (pattern === "") return items;

  const index = new Fuse(items, {
    // An earlier key weighs more, so that a match in the name beats one in the details.
    keys: keys.map((name, keyIndex) => ({ name, weight: keys.length - keyIndex })),
    threshold: 0.3,
    ignoreDiacritics: true,
    ignoreLocation: true,
  });
  return index.search(pattern).map((result) => result.item);
}
