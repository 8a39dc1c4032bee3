import { hasChallengeEnded } from '@coached/domain/challenge';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { todayAtom } from '../../account/timeAtoms.ts';
import { Section } from '../../ui/Section.tsx';
import { useCommunity } from '../coaches/communityState.ts';
import { ChallengeCard } from './ChallengeCard.tsx';
import { useChallenges, useJoinedChallengesOn } from './challengeState.ts';

/** Shows a running challenge that the member has joined, or else the earliest that is not over. */
export function CurrentChallengeCard(): ReactElement | null {
  const today = useAtomValue(todayAtom);
  const { data: challenges } = useChallenges(useCommunity().community?.coach?.id);
  const [joinedChallenge] = useJoinedChallengesOn(today);
  const challenge =
    joinedChallenge ??
    challenges?.filter((candidate) => !hasChallengeEnded(candidate, today)).at(-1);
  return challenge ? (
    <Section title="Community challenge">
      <ChallengeCard challenge={challenge} />
    </Section>
  ) : null;
}
