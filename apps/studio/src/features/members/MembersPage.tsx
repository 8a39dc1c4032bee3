// SCAFFOLD for studio2: replace this file.
import type { ReactElement } from 'react';
import { Page } from '../../ui/Page.tsx';

export function MembersPage(): ReactElement {
  return <Page title="Members" />;
}
