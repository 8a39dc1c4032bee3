import type { Challenge } from '@coached/api/endpoints/challenges';
import { hasChallengeEnded } from '@coached/domain/challenge';
import { formatChallengeDates, formatChallengeStatus } from '@coached/domain/formatChallenge';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { todayAtom } from '../../account/timeAtoms.ts';
import { AppText } from '../../ui/AppText.tsx';
import { Column } from '../../ui/layout.tsx';

export function ChallengeTitle({ challenge }: { challenge: Challenge }): ReactElement {
  const today = useAtomValue(todayAtom);
  return (
    <Column gap="tiny">
      <AppText variant="label" color={hasChallengeEnded(challenge, today) ? 'muted' : 'accent'}>
        {formatChallengeStatus(challenge, today)}
      </AppText>
      <AppText variant="cardTitle">{challenge.title}</AppText>
      <AppText variant="secondary">{formatChallengeDates(challenge)}</AppText>
    </Column>
  );
}
