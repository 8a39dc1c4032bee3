import { Stack, Text, ThemeIcon } from '@mantine/core';
import type { LucideIcon } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';

type PlaceholderProps = {
  icon: LucideIcon;
  title: string;
  /** Says what to do next. */
  description: string;
  action?: ReactNode;
};

/** The empty state or error state of a page or list. */
export function Placeholder({
  icon: Icon,
  title,
  description,
  action,
}: PlaceholderProps): ReactElement {
  return (
    <Stack align="center" gap="xs" py={48} px="md" ta="center">
      <ThemeIcon variant="light" size={56} radius="xl">
        <Icon size={26} />
      </ThemeIcon>
      <Text ff="heading" fw={700} fz="h2" lh={1.2}>
        {title}
      </Text>
      <Text c="dimmed" maw={420} mb="xs" style={{ textWrap: 'balance' }}>
        {description}
      </Text>
      {action}
    </Stack>
  );
}
