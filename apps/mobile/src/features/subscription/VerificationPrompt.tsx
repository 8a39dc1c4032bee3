import { ResponseError } from '@coached/api/errors';
import { getErrorText } from '@coached/api/getErrorText';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect, type ReactElement } from 'react';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { LoadingState } from '../../ui/LoadingState.tsx';
import { useEntitlementSync } from './entitlementState.ts';

/** Replaces gated content while the cached entitlement is missing or older than 24 hours. */
export function VerificationPrompt(): ReactElement {
  const { error, isFetching, refetch } = useEntitlementSync();
  const errorText =
    error instanceof ResponseError ? getErrorText(error) : 'Connect to the internet and try again.';

  useEffect(() => {
    void refetch({ cancelRefetch: false });
  }, [refetch]);

  return isFetching ? (
    <LoadingState />
  ) : (
    <EmptyState
      icon={CloudOff}
      title="Can’t check your subscription"
      message={`${errorText} Everything you’ve logged is safe.`}
      action={{ label: 'Try again', onPress: () => void refetch() }}
    />
  );
}
