import { hasErrorCode, NetworkError } from '@coached/api/errors';
import { getErrorText } from '@coached/api/getErrorText';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { EmptyState } from '../ui/EmptyState.tsx';
import { LoadingState } from '../ui/LoadingState.tsx';

type QueryState = { error: Error | null; isFetching: boolean; refetch: () => Promise<unknown> };

/** The loading or error state of a query that has no data yet. */
export function QueryPlaceholder({ query }: { query: QueryState }): ReactElement {
  const { error, isFetching, refetch } = query;
  if (error === null || isFetching) {
    return <LoadingState />;
  }
  if (hasErrorCode(error, 'not_found')) {
    return <EmptyState icon={CircleAlert} title="Not found" message={getErrorText(error)} />;
  }
  return (
    <EmptyState
      icon={error instanceof NetworkError ? CloudOff : CircleAlert}
      title="Couldn’t load this"
      message={getErrorText(error)}
      action={{ label: 'Try again', onPress: () => void refetch() }}
    />
  );
}
