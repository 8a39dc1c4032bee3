import { useStore } from 'jotai';
import { use, useMemo } from 'react';
import {
  closeUnguardedScreensAtom,
  navigationAtom,
  requestBackNavigationAtom,
  StackEntryKeyContext,
  updateStackAtom,
} from './navigationAtoms.ts';
import type { Route, TabName } from './route.ts';
import { closeEntries, pushEntry, replaceEntryRoute } from './stack.ts';

type Navigation = {
  pushRoute: (route: Route) => void;
  /** Replaces the calling screen. */
  replaceRoute: (route: Route) => void;
  /** Closes the calling screen without asking its back guard. */
  closeScreen: () => void;
  /** Selects a tab and closes the screens above it, down to the first one with a back guard. */
  openTab: (tabName: TabName) => void;
  /** What the header button, Android back, the edge swipe and the accessibility escape all do. */
  requestBackNavigation: () => boolean;
};

export function useNavigation(): Navigation {
  const store = useStore();
  const entryKey = use(StackEntryKeyContext);
  return useMemo(
    () => ({
      pushRoute: (route) => store.set(updateStackAtom, (stack) => pushEntry(stack, route)),
      replaceRoute: (route) =>
        store.set(updateStackAtom, (stack) => replaceEntryRoute(stack, entryKey, route)),
      closeScreen: () =>
        store.set(updateStackAtom, (stack) => closeEntries(stack, ({ key }) => key === entryKey)),
      openTab: (tabName) => {
        store.set(closeUnguardedScreensAtom);
        store.set(navigationAtom, (navigation) => ({ ...navigation, tabName }));
      },
      requestBackNavigation: () => store.set(requestBackNavigationAtom),
    }),
    [store, entryKey],
  );
}
