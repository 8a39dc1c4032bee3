import { useAtomValue } from 'jotai';
import noop from 'lodash/noop';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { entitlementStatusAtom } from './entitlementState.ts';
import { useRequireEntitlement } from './useRequireEntitlement.ts';
import { VerificationPrompt } from './VerificationPrompt.tsx';

type EntitlementGateProps = { purpose: string; description: string; children: ReactNode };

/** Shows `children` to subscribers, and the way to the Paywall to everyone else. */
export function EntitlementGate({
  purpose,
  description,
  children,
}: EntitlementGateProps): ReactNode {
  const status = useAtomValue(entitlementStatusAtom);
  const requireEntitlement = useRequireEntitlement();
  switch (status) {
    case 'active':
      return children;
    case 'unverified':
      return <VerificationPrompt />;
    case 'inactive':
      return (
        <EmptyState
          icon={Lock}
          title={`Subscribe to ${purpose}`}
          message={description}
          action={{ label: 'See plans', onPress: () => requireEntitlement(noop, purpose) }}
        />
      );
  }
}
