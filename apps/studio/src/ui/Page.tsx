import { Anchor, Box, Group, Stack, Text, Title } from '@mantine/core';
import { ChevronLeft } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { Link } from 'react-router';

type PageProps = {
  title: string;
  description?: ReactNode;
  backLink?: { label: string; path: string };
  /** The buttons beside the title. At most one is filled. */
  actions?: ReactNode;
  children?: ReactNode;
};

export function Page({ title, description, backLink, actions, children }: PageProps): ReactElement {
  return (
    <Stack gap="lg" maw={1160} mx="auto">
      <title>{`${title} · Coached Studio`}</title>
      <Group justify="space-between" align="flex-end">
        <Box flex="1 1 16rem">
          {backLink && (
            <Anchor component={Link} to={backLink.path} size="sm" fw={600} display="inline-block">
              <Group gap={2} ml={-4}>
                <ChevronLeft size={16} />
                {backLink.label}
              </Group>
            </Anchor>
          )}
          <Title>{title}</Title>
          {description && (
            <Text c="dimmed" mt={4}>
              {description}
            </Text>
          )}
        </Box>
        {actions && <Group gap="xs">{actions}</Group>}
      </Group>
      {children}
    </Stack>
  );
}
