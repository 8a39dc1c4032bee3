// SCAFFOLD for studio2: replace this file.
import type { ReactElement } from 'react';
import { Page } from '../../ui/Page.tsx';

export function ChallengePage(): ReactElement {
  return <Page title="Challenge" />;
}
