import type { Workout } from '@coached/domain/workout';
import { Modal } from '@mantine/core';
import type { ReactElement } from 'react';
import { WorkoutLabel } from '../workouts/WorkoutLabel.tsx';
import { PublishForm, type PublishFormProps } from './PublishForm.tsx';

type PublishDialogProps = PublishFormProps & {
  /** Null closes the dialog. */
  workout: Workout | null;
};

export function PublishDialog({ workout, ...formProps }: PublishDialogProps): ReactElement {
  return (
    <Modal opened={workout !== null} title="Publish as a pick" onClose={formProps.onClose} centered>
      {workout && <WorkoutLabel workout={workout} />}
      <PublishForm {...formProps} />
    </Modal>
  );
}
