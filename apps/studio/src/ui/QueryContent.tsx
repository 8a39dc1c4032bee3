import { getErrorText } from '@coached/api/getErrorText';
import { Button } from '@mantine/core';
import { CircleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { LoadingIndicator } from './LoadingIndicator.tsx';
import { Placeholder } from './Placeholder.tsx';

type QueryContentProps<Data> = {
  query: { data: Data | undefined; error: Error | null; refetch: () => unknown };
  children: (data: Data) => ReactNode;
};

/** Renders the data of `query`, or else its loading or error state. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (!query.error) {
    return <LoadingIndicator />;
  }
  return (
    <Placeholder
      icon={CircleAlert}
      title="Couldn’t load this"
      description={getErrorText(query.error)}
      action={
        <Button variant="default" onClick={() => query.refetch()}>
          Try again
        </Button>
      }
    />
  );
}
