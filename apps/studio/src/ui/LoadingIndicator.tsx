import { Center, Loader } from '@mantine/core';
import type { ReactElement } from 'react';

export function LoadingIndicator(): ReactElement {
  return (
    <Center role="status" aria-label="Loading" py={96}>
      <Loader />
    </Center>
  );
}
