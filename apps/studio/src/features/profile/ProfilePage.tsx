import { SimpleGrid } from '@mantine/core';
import type { ReactElement } from 'react';
import { Page } from '../../ui/Page.tsx';
import { Section } from '../../ui/Section.tsx';
import { InviteSection } from '../invites/InviteSection.tsx';
import { ProfileForm } from './ProfileForm.tsx';

export function ProfilePage(): ReactElement {
  return (
    <Page title="Profile">
      <SimpleGrid cols={{ base: 1, md: 2 }} spacing="lg">
        <Section title="About you" description="Members see your name and bio before they join.">
          <ProfileForm />
        </Section>
        <InviteSection />
      </SimpleGrid>
    </Page>
  );
}
