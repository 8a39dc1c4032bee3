import type { Movement } from '@coached/domain/movement';

function listWords(text: string): string[] {
  return (
    text
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[\p{M}'’]/gu, '')
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

/**
 * Returns the movements with a name or alias that contains every word of `search`, shortest match
 * first. Case, accents, hyphens and plurals make no difference.
 */
export function searchMovements(movements: readonly Movement[], search: string): Movement[] {
  const stems = listWords(search).map((word) => word.replace(/(?<=..)e?s$/, ''));
  if (stems.length === 0) {
    return [...movements];
  }
  const matches = movements
    .flatMap((movement) =>
      [movement.name, ...movement.aliases].map((name) => ({
        movement,
        key: listWords(name).join(''),
      })),
    )
    .filter(({ key }) => stems.every((stem) => key.includes(stem)))
    .sort((first, second) => first.key.length - second.key.length);
  return [...new Set(matches.map(({ movement }) => movement))];
}
