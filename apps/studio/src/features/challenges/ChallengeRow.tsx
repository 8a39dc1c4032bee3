import type { Challenge, ChallengeProgress } from '@coached/api/endpoints/challenges';
import { deleteChallengeEndpoint } from '@coached/api/endpoints/studioChallenges';
import { formatChallengeDates, formatGoalProgress } from '@coached/domain/formatChallenge';
import { joinDetails } from '@coached/domain/formatWorkout';
import { formatCount } from '@coached/domain/text';
import { Anchor, Box, Group, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Copy, Trash2 } from 'lucide-react';
import type { ReactElement } from 'react';
import { Link, useNavigate } from 'react-router';
import { useApiMutation } from '../../api/useApiMutation.ts';
import { ConfirmDialog } from '../../ui/ConfirmDialog.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { StatusBadge } from './StatusBadge.tsx';

type ChallengeRowProps = { challenge: Challenge; progress: ChallengeProgress };

export function ChallengeRow({ challenge, progress }: ChallengeRowProps): ReactElement {
  const { id, title, weeks, goalUnit } = challenge;
  const { progressTotal, goalTarget, participantCount } = progress;
  const isDeletable = progressTotal === 0;
  const navigate = useNavigate();
  const [isConfirming, confirmation] = useDisclosure();
  const deleteChallenge = useApiMutation(deleteChallengeEndpoint, {
    successText: 'Challenge deleted.',
  });

  return (
    <>
      <Box py={4}>
        <Group gap="xs">
          <Anchor component={Link} to={`/challenges/${id}`} c="inherit" fw={600}>
            {title}
          </Anchor>
          <StatusBadge challenge={challenge} />
        </Group>
        <Text size="sm" c="dimmed">
          {joinDetails([formatChallengeDates(challenge), formatCount(weeks, 'week')])}
        </Text>
      </Box>
      {challenge.status !== 'draft' && (
        <Box ta="right">
          <Text size="sm" fw={600}>
            {formatGoalProgress(progressTotal, goalTarget)} {goalUnit}
          </Text>
          <Text size="sm" c="dimmed">
            {formatCount(participantCount, 'participant')}
          </Text>
        </Box>
      )}
      <Group gap={0} ml="auto">
        <IconButton
          icon={Copy}
          label={`Duplicate ${title}`}
          onClick={() => void navigate(`/challenges/new?from=${id}`)}
        />
        <IconButton
          icon={Trash2}
          label={isDeletable ? `Delete ${title}` : 'Can’t be deleted after members have trained'}
          isDisabled={!isDeletable}
          onClick={confirmation.open}
        />
      </Group>
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        title={`Delete ${title}?`}
        confirmLabel="Delete"
        isPending={deleteChallenge.isPending}
        onConfirm={() => deleteChallenge.mutate({ params: { challengeId: id } })}
        onClose={confirmation.close}
      >
        {participantCount > 0 &&
          `It disappears for its ${formatCount(participantCount, 'participant')}. `}
        You keep its workouts. This can’t be undone.
      </ConfirmDialog>
    </>
  );
}
