// SCAFFOLD for studio: replace this file.
import type { ReactElement } from 'react';
import { Page } from '../../ui/Page.tsx';

export function DeleteAccountPage(): ReactElement {
  return <Page title="DeleteAccount" />;
}
