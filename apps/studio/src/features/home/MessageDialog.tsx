import { sendCoachMessageEndpoint } from '@coached/api/endpoints/coachMessages';
import type { AttentionItem } from '@coached/api/endpoints/studioHome';
import { coachMessageInputSchema } from '@coached/domain/coachMessage';
import type { Workout } from '@coached/domain/workout';
import { Button, Group, Modal, Stack, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Plus, X } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { v4 as createUuid } from 'uuid';
import { useApiMutation } from '../../api/useApiMutation.ts';
import { useSchemaForm } from '../../forms/useSchemaForm.ts';
import { DialogActions } from '../../ui/DialogActions.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { WorkoutLabel } from '../workouts/WorkoutLabel.tsx';
import { WorkoutPicker } from '../workouts/WorkoutPicker.tsx';
import { MessageTextarea } from './MessageTextarea.tsx';

type MessageDialogProps = {
  recipient: AttentionItem;
  isOpen: boolean;
  onSent: () => void;
  onClose: () => void;
};

export function MessageDialog({
  recipient,
  isOpen,
  onSent,
  onClose,
}: MessageDialogProps): ReactElement {
  const [messageId] = useState(() => createUuid());
  const [workout, setWorkout] = useState<Workout | null>(null);
  const [isPickerOpen, picker] = useDisclosure();
  const sendMessage = useApiMutation(sendCoachMessageEndpoint, {
    successText: `Message sent to ${recipient.displayName}.`,
    onSuccess: onSent,
  });
  const { form, handleSubmit } = useSchemaForm({
    schema: coachMessageInputSchema.pick({ text: true }),
    initialValues: { text: '' },
    onSubmit: ({ text }) =>
      sendMessage.mutate({
        params: { messageId },
        body: { userId: recipient.userId, text, workoutId: workout?.id ?? null },
      }),
  });

  function handleSelect(selectedWorkout: Workout): void {
    setWorkout(selectedWorkout);
    picker.close();
  }

  return (
    <>
      <Modal
        opened={isOpen && !isPickerOpen}
        title={`Message ${recipient.displayName}`}
        onClose={onClose}
        size={520}
        centered
      >
        <form noValidate onSubmit={handleSubmit}>
          <Stack>
            <Text c="dimmed">
              They get a notification and a card on Today. A member can get one message in 7 days.
            </Text>
            <MessageTextarea label="Your message" data-autofocus {...form.getInputProps('text')} />
            {workout ? (
              <Group justify="space-between" wrap="nowrap">
                <WorkoutLabel workout={workout} />
                <IconButton
                  icon={X}
                  label={`Remove ${workout.title}`}
                  onClick={() => setWorkout(null)}
                />
              </Group>
            ) : (
              <Button
                variant="default"
                leftSection={<Plus size={16} />}
                mr="auto"
                onClick={picker.open}
              >
                Attach a workout
              </Button>
            )}
          </Stack>
          <DialogActions onCancel={onClose}>
            <Button type="submit" loading={sendMessage.isPending}>
              Send
            </Button>
          </DialogActions>
        </form>
      </Modal>
      <WorkoutPicker
        isOpen={isPickerOpen}
        title="Attach a workout"
        selectedIds={[]}
        onSelect={handleSelect}
        onClose={picker.close}
      />
    </>
  );
}
