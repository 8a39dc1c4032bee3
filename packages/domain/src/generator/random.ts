import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import type { RandomGenerator } from 'pure-rand/types/RandomGenerator';

export type Random = RandomGenerator;

export function createRandom(seed: number): Random {
  const random = xoroshiro128plus(seed);
  // Without the jump, consecutive seeds start with nearly equal values.
  random.jump();
  return random;
}

/** Returns `items` in a random order in which the chance to come first is proportional to weight. */
export function shuffleByWeight<Item>(
  random: Random,
  items: readonly Item[],
  getWeight: (item: Item, index: number) => number,
): Item[] {
  return items
    .map((item, index) => ({
      item,
      key: -Math.log(1 - uniformFloat64(random)) / getWeight(item, index),
    }))
    .sort((first, second) => first.key - second.key)
    .map(({ item }) => item);
}

/** Returns true with the chance `probability`, from 0 to 1. */
export function drawBoolean(random: Random, probability: number): boolean {
  return uniformFloat64(random) < probability;
}

/** Returns an integer from `min` to `max`, inclusive. */
export function drawInteger(random: Random, min: number, max: number): number {
  return uniformInt(random, min, max);
}

/** Returns a version 4 UUID. It is reproducible from the seed, so it is not globally unique. */
export function drawUuid(random: Random): string {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    drawInteger(random, 0, 15).toString(16),
  );
}
