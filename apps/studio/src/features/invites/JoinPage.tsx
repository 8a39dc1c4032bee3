// SCAFFOLD for studio: replace this file.
import type { ReactElement } from 'react';
import { Page } from '../../ui/Page.tsx';

export function JoinPage(): ReactElement {
  return <Page title="Join" />;
}
