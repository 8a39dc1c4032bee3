import { useSetAtom } from 'jotai';
import { use, useEffect, useEffectEvent } from 'react';
import { backGuardsAtom, StackEntryKeyContext } from './navigationAtoms.ts';

/** While `isActive`, back navigation from this screen calls `onBack` instead of closing it. */
export function useBackGuard(isActive: boolean, onBack: () => void): void {
  const entryKey = use(StackEntryKeyContext);
  const setGuards = useSetAtom(backGuardsAtom);
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isActive || entryKey === null) {
      return undefined;
    }
    setGuards((guards) => ({ ...guards, [entryKey]: () => handleBack() }));
    return () => setGuards((guards) => ({ ...guards, [entryKey]: undefined }));
  }, [isActive, entryKey, setGuards]);
}
