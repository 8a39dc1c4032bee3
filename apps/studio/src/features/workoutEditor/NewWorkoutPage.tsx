// SCAFFOLD for studio: replace this file.
import type { ReactElement } from 'react';
import { Page } from '../../ui/Page.tsx';

export function NewWorkoutPage(): ReactElement {
  return <Page title="NewWorkout" />;
}
