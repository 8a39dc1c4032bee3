import { useAtomValue, useStore } from 'jotai';
import { use, useEffect, type ReactElement } from 'react';
import { navigationAtom, StackEntryKeyContext } from '../../navigation/navigationAtoms.ts';
import { findTopEntry } from '../../navigation/stack.ts';
import { StackScreen } from '../../navigation/StackScreen.tsx';
import { useNavigation } from '../../navigation/useNavigation.ts';
import { entitlementStatusAtom } from './entitlementState.ts';
import { PlanSelection } from './PlanSelection.tsx';
import { attemptedActionAtom } from './useRequireEntitlement.ts';
import { VerificationPrompt } from './VerificationPrompt.tsx';

export function PaywallScreen({ purpose }: { purpose: string }): ReactElement {
  const store = useStore();
  const status = useAtomValue(entitlementStatusAtom);
  const { closeScreen } = useNavigation();
  const { stack } = useAtomValue(navigationAtom);
  // The screen stays mounted while it is covered, and during the animation after Close.
  const isTopScreen = findTopEntry(stack)?.key === use(StackEntryKeyContext);

  useEffect(() => {
    if (status === 'active' && isTopScreen) {
      const attemptedAction = store.get(attemptedActionAtom);
      store.set(attemptedActionAtom, null);
      closeScreen();
      attemptedAction?.run();
    }
  }, [status, isTopScreen, store, closeScreen]);

  if (status === 'unverified') {
    return (
      <StackScreen isModal>
        <VerificationPrompt />
      </StackScreen>
    );
  }
  return <PlanSelection purpose={purpose} />;
}
