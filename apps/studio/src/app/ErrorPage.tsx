import { Button, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { isRouteErrorResponse, useRouteError } from 'react-router';
import { StandalonePage } from '../ui/StandalonePage.tsx';

/** Shown for an unknown path, a render error, or a page script that failed to load. */
export function ErrorPage(): ReactElement {
  const isNotFound = isRouteErrorResponse(useRouteError());
  return (
    <StandalonePage title={isNotFound ? 'Page not found' : 'Something went wrong'}>
      <Text c="dimmed">
        {isNotFound
          ? 'Check the address for a typo.'
          : 'Check your connection, then open the studio again.'}
      </Text>
      <Button component="a" href="/" size="md">
        Open the studio
      </Button>
    </StandalonePage>
  );
}
