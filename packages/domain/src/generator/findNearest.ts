/** Returns the first item whose value is nearest to `target`, or null when `items` is empty. */
export function findNearest<Item>(
  items: readonly Item[],
  target: number,
  getValue: (item: Item) => number,
): Item | null {
  const distances = items.map((item) => Math.abs(getValue(item) - target));
  return items[distances.indexOf(Math.min(...distances))] ?? null;
}
