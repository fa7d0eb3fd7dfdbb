/**
 * Inserts `item` into `items`, which are in ascending order of `getKey`. For a few items this is
 * several times faster than `Array.prototype.sort`, which allocates work arrays on every call.
 */
export function insertSorted<Item>(
  items: Item[],
  item: Item,
  getKey: (item: Item) => number
): void {
  const key = getKey(item);
  let index = items.push(item) - 1;
  for (; index > 0 && getKey(items[index - 1]) > key; index--) items[index] = items[index - 1];
  items[index] = item;
}
