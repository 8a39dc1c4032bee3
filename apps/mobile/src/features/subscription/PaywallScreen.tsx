import { useAtomValue, useStore } from 'jotai';
import { useEffect, type ReactElement } from 'react';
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

  useEffect(() => {
    if (status === 'active') {
      const attemptedAction = store.get(attemptedActionAtom);
      store.set(attemptedActionAtom, null);
      closeScreen();
      attemptedAction?.run();
    }
  }, [status, store, closeScreen]);

  if (status === 'unverified') {
    return (
      <StackScreen isModal>
        <VerificationPrompt />
      </StackScreen>
    );
  }
  return <PlanSelection purpose={purpose} />;
}
