import { AppShell, Burger, Group } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactElement } from 'react';
import { Outlet, ScrollRestoration } from 'react-router';
import { Logo } from '../ui/Logo.tsx';
import { Sidebar } from './Sidebar.tsx';
import classes from './StudioLayout.module.css';

export function StudioLayout(): ReactElement {
  const [isMenuOpen, menu] = useDisclosure();
  return (
    <AppShell
      header={{ height: { base: 56, sm: 0 } }}
      navbar={{ width: { sm: 212, lg: 224 }, breakpoint: 'sm', collapsed: { mobile: !isMenuOpen } }}
      padding={{ base: 'md', sm: 'lg', lg: 'xl' }}
    >
      <a href="#content" className={classes.skipLink}>
        Skip to content
      </a>
      <AppShell.Header hiddenFrom="sm">
        <Group h="100%" px="md" justify="space-between">
          <Logo name="Coached Studio" />
          <Burger
            aria-label="Menu"
            aria-expanded={isMenuOpen}
            opened={isMenuOpen}
            onClick={menu.toggle}
          />
        </Group>
      </AppShell.Header>
      <AppShell.Navbar p="sm" visibleFrom={isMenuOpen ? undefined : 'sm'}>
        <Sidebar onNavigate={menu.close} />
      </AppShell.Navbar>
      <AppShell.Main id="content">
        <Outlet />
      </AppShell.Main>
      <ScrollRestoration />
    </AppShell>
  );
}
