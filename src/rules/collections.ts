export function sumValues(values: Iterable<number>): number {
  let total = 0;
  for (const value of values) {
    total += value;
  }
  return total;
}

/** Groups `items` by key, preserving their order. */
export function groupBy<Item, Key>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

export function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  const chunks: Item[][] = [];
  for (let index = 0; index < items.length; index += chunkSize) {
    chunks.push(items.slice(index, index + chunkSize));
  }
  return chunks;
}

/** Removes `item` if `items` contains it, and appends it otherwise. */
export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter(other => other !== item) : [...items, item];
}

/** Returns the fields of `current` whose values differ from those in `original`. */
export function getChangedFields<Values extends object>(
  original: Values,
  current: Values,
): Partial<Values> {
  const changedEntries = Object.entries(current).filter(
    ([field, value]) => value !== original[field as keyof Values],
  );
  return Object.fromEntries(changedEntries) as Partial<Values>;
}
