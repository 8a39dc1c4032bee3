import type { UseQueryResult } from '@tanstack/react-query';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { LoadingState } from '../../ui/LoadingState.tsx';

export function NoPlansState({ query }: { query: UseQueryResult }): ReactElement {
  if (query.isFetching) {
    return <LoadingState />;
  }
  return (
    <EmptyState
      icon={Store}
      title="Plans aren’t available"
      message="The store didn’t send any plans. Check that you’re signed in to your store account."
      action={{ label: 'Try again', onPress: () => void query.refetch() }}
    />
  );
}
