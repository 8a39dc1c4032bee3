import { Card, Center, Stack, Title } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { Logo } from './Logo.tsx';

type StandalonePageProps = { title: string; children: ReactNode };

/** A page without the sidebar, for anyone who is not signed in as a coach. */
export function StandalonePage({ title, children }: StandalonePageProps): ReactElement {
  return (
    <Center component="main" mih="100dvh" p="md">
      <title>{`${title} · Coached`}</title>
      <Stack w="100%" maw={440} gap="lg">
        <Logo name="Coached Workout Community" />
        <Card padding="xl">
          <Stack>
            <Title>{title}</Title>
            {children}
          </Stack>
        </Card>
      </Stack>
    </Center>
  );
}
