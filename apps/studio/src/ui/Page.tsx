import { Anchor, Box, Group, Stack, Text, Title } from '@mantine/core';
import { ChevronLeft } from 'lucide-react';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Link } from 'react-router';

export const MAX_PAGE_WIDTH = 1160;

type PageProps = {
  title: string;
  description?: ReactNode;
  backLink?: { label: string; path: string };
  /** The buttons beside the title. At most one is filled. */
  actions?: ReactNode;
  children?: ReactNode;
};

export function Page({ title, description, backLink, actions, children }: PageProps): ReactElement {
  const titleRef = useRef<HTMLHeadingElement>(null);

  // Keyboard and screen reader users start at the title, unless a field has taken the focus.
  useEffect(() => {
    if (!document.activeElement?.closest('main')) {
      titleRef.current?.focus({ preventScroll: true });
    }
  }, []);

  return (
    <Stack gap="lg" maw={MAX_PAGE_WIDTH} mx="auto">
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
          <Title ref={titleRef} tabIndex={-1} style={{ outline: 'none' }}>
            {title}
          </Title>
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
