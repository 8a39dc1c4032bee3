// SCAFFOLD for studio2: replace this file.
import type { ReactElement } from 'react';
import { Page } from '../../ui/Page.tsx';

export function ChallengesPage(): ReactElement {
  return <Page title="Challenges" />;
}
