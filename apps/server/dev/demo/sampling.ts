import { shuffleByWeight, type Random } from '@coached/domain/generator/random';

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
