import { shuffleByWeight, type Random } from '@coached/domain/generator/random';

/** Includes both `min` and `max`. */
export function drawInteger(random: Random, min: number, max: number): number {
  return min + (Math.abs(random.next()) % (max - min + 1));
}

/** Returns at most `count` distinct items. */
export function drawItems<Item>(random: Random, items: readonly Item[], count: number): Item[] {
  return shuffleByWeight(random, items, () => 1).slice(0, count);
}

export function drawItem<Item>(random: Random, items: readonly Item[]): Item {
  const [item] = drawItems(random, items, 1);
  if (item === undefined) {
    throw new Error('items must not be empty');
  }
  return item;
}
