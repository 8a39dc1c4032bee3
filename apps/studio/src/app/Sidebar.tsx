import { formatCount } from '@coached/domain/text';
import { Box, Divider, NavLink, Stack, Text } from '@mantine/core';
import { LogOut } from 'lucide-react';
import type { ReactElement } from 'react';
import { NavLink as RouterLink } from 'react-router';
import { useCoach } from '../features/session/useCoach.ts';
import { useSignOut } from '../features/session/useSignOut.ts';
import { Logo } from '../ui/Logo.tsx';
import { COACH_PAGES } from './pages.ts';

export function Sidebar({ onNavigate }: { onNavigate: () => void }): ReactElement {
  const coach = useCoach();
  const signOut = useSignOut();
  return (
    <Stack gap={2} h="100%">
      <Box visibleFrom="sm" px={6} pt="sm" pb="lg">
        <Logo name="Coached Studio" />
      </Box>
      {COACH_PAGES.map(
        ({ path, sidebarLink }) =>
          sidebarLink && (
            <NavLink
              key={path}
              component={RouterLink}
              to={path}
              label={sidebarLink.label}
              leftSection={<sidebarLink.icon size={18} />}
              fw={600}
              bdrs="md"
              onClick={onNavigate}
            />
          ),
      )}
      <Divider mt="auto" />
      <Box p="sm" pb={4}>
        <Text size="sm" fw={600} truncate>
          {coach.name}
        </Text>
        <Text size="sm" c="dimmed">
          {formatCount(coach.memberCount, 'member')}
        </Text>
      </Box>
      <NavLink
        component="button"
        label="Sign out"
        leftSection={<LogOut size={18} />}
        bdrs="md"
        onClick={signOut}
      />
    </Stack>
  );
}
