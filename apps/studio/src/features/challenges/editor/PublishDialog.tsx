import type { ChallengePlan } from '@coached/domain/challengePlan';
import { formatChallengeDates, formatGoalAmount } from '@coached/domain/formatChallenge';
import { formatCount } from '@coached/domain/text';
import { Button, Group, Modal, Stack, Text } from '@mantine/core';
import { CalendarDays, Dumbbell, Target, Users, type LucideIcon } from 'lucide-react';
import type { ReactElement } from 'react';
import { DialogActions } from '../../../ui/DialogActions.tsx';
import { useCoach } from '../../session/useCoach.ts';

function listFacts(plan: ChallengePlan, memberCount: number): { icon: LucideIcon; text: string }[] {
  const weeks = plan.workoutIdsByWeek.length;
  const filledWeekCount = plan.workoutIdsByWeek.filter((ids) => ids.length > 0).length;
  return [
    { icon: CalendarDays, text: formatChallengeDates({ startDate: plan.startDate, weeks }) },
    { icon: Target, text: `${formatGoalAmount(plan.goalTarget, plan.goalUnit)} together` },
    { icon: Dumbbell, text: `Workouts in ${filledWeekCount} of ${weeks} weeks` },
    { icon: Users, text: `Visible to ${formatCount(memberCount, 'member')}` },
  ];
}

type PublishDialogProps = {
  /** Null closes the dialog. */
  plan: ChallengePlan | null;
  isPending: boolean;
  onPublish: (plan: ChallengePlan) => void;
  onClose: () => void;
};

export function PublishDialog({
  plan,
  isPending,
  onPublish,
  onClose,
}: PublishDialogProps): ReactElement {
  const { memberCount } = useCoach();
  return (
    <Modal opened={plan !== null} title="Publish this challenge" onClose={onClose} centered>
      {plan && (
        <Stack gap="xs">
          {listFacts(plan, memberCount).map(({ icon: Icon, text }) => (
            <Group key={text} gap="xs">
              <Icon size={18} />
              <Text>{text}</Text>
            </Group>
          ))}
          <Text size="sm" c="dimmed" mt="xs">
            Publishing fixes the dates and what the goal counts. You can still change the title, the
            target and the workouts.
          </Text>
          <DialogActions onCancel={onClose}>
            <Button loading={isPending} data-autofocus onClick={() => onPublish(plan)}>
              Publish
            </Button>
          </DialogActions>
        </Stack>
      )}
    </Modal>
  );
}
