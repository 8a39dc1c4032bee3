import isEqual from 'lodash/isEqual';
import type { Route } from './route.ts';

export type StackEntry = {
  key: number;
  route: Route;
  /** True during the exit animation, after which the entry is removed. */
  isClosing: boolean;
};

export type Stack = readonly StackEntry[];

export function findTopEntry(stack: Stack): StackEntry | null {
  return stack.findLast(({ isClosing }) => !isClosing) ?? null;
}

/** Ignores a route that is already on top, so a double tap opens one screen. */
export function pushEntry(stack: Stack, route: Route): Stack {
  if (isEqual(findTopEntry(stack)?.route, route)) {
    return stack;
  }
  return [...stack, { key: (stack.at(-1)?.key ?? 0) + 1, route, isClosing: false }];
}

export function closeEntries(stack: Stack, shouldClose: (entry: StackEntry) => boolean): Stack {
  return stack.map((entry) => (shouldClose(entry) ? { ...entry, isClosing: true } : entry));
}

export function replaceEntryRoute(stack: Stack, key: number | null, route: Route): Stack {
  return stack.map((entry) => (entry.key === key ? { ...entry, route } : entry));
}

export function removeEntry(stack: Stack, key: number): Stack {
  return stack.filter((entry) => entry.key !== key);
}
