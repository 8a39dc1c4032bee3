import type { Challenge } from '@coached/api/endpoints/challenges';
import { hasChallengeEnded } from '@coached/domain/challenge';
import { formatChallengeStatus } from '@coached/domain/formatChallenge';
import { Badge } from '@mantine/core';
import type { ReactElement } from 'react';
import { getBrowserTime } from '../../ui/browserTime.ts';

export function StatusBadge({ challenge }: { challenge: Challenge }): ReactElement {
  if (challenge.status === 'draft') {
    return <Badge color="record">Draft</Badge>;
  }
  const { today } = getBrowserTime();
  return (
    <Badge color={hasChallengeEnded(challenge, today) ? 'gray' : 'success'}>
      {formatChallengeStatus(challenge, today)}
    </Badge>
  );
}
