import { atom } from 'jotai';
import { createContext } from 'react';
import { Keyboard } from 'react-native';
import type { TabName } from './route.ts';
import { closeEntries, findTopEntry, type Stack } from './stack.ts';

export const navigationAtom = atom<{ tabName: TabName; stack: Stack }>({
  tabName: 'today',
  stack: [],
});

/** The handlers that replace back navigation, by the key of their stack entry. */
export const backGuardsAtom = atom<Record<number, (() => void) | undefined>>({});

/** True while a horizontal list is touched. At its end, Android would otherwise switch the tab. */
export const isTabSwipeLockedAtom = atom(false);

/** The key of the stack entry that a component is in. Null within a tab. */
export const StackEntryKeyContext = createContext<number | null>(null);

export const updateStackAtom = atom(null, (get, set, updateStack: (stack: Stack) => Stack) => {
  const navigation = get(navigationAtom);
  const stack = updateStack(navigation.stack);
  if (findTopEntry(stack) !== findTopEntry(navigation.stack)) {
    Keyboard.dismiss();
  }
  set(navigationAtom, { ...navigation, stack });
});

/** Closes every screen above the topmost one that has a back guard. */
export const closeUnguardedScreensAtom = atom(null, (get, set) => {
  const guards = get(backGuardsAtom);
  set(updateStackAtom, (stack) => {
    const guardedKey = stack.findLast(({ key }) => guards[key])?.key ?? 0;
    return closeEntries(stack, ({ key }) => key > guardedKey);
  });
});

/** Returns false on the Today tab, where Android's back button leaves the app. */
export const requestBackNavigationAtom = atom(null, (get, set): boolean => {
  const { tabName, stack } = get(navigationAtom);
  const topEntry = findTopEntry(stack);
  if (!topEntry) {
    set(navigationAtom, { tabName: 'today', stack });
    return tabName !== 'today';
  }
  const handleGuardedBack = get(backGuardsAtom)[topEntry.key];
  if (handleGuardedBack) {
    handleGuardedBack();
  } else {
    set(updateStackAtom, () => closeEntries(stack, (entry) => entry === topEntry));
  }
  return true;
});
