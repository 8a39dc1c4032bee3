import type { ReactElement } from 'react';
import { QueryPlaceholder } from '../../sync/QueryPlaceholder.tsx';
import { AppText } from '../../ui/AppText.tsx';
import { Button } from '../../ui/Button.tsx';
import { Section } from '../../ui/Section.tsx';
import { ChallengeCard } from './ChallengeCard.tsx';
import { useChallenges } from './challengeState.ts';

export function CoachChallenges({ coachId }: { coachId: string }): ReactElement {
  const query = useChallenges(coachId);
  return (
    <Section title="Challenges">
      {!query.data && <QueryPlaceholder query={query} />}
      {query.data?.length === 0 && <AppText variant="secondary">No challenges yet.</AppText>}
      {query.data?.map((challenge) => (
        <ChallengeCard key={challenge.id} challenge={challenge} />
      ))}
      {query.hasNextPage && (
        <Button
          variant="text"
          label="Show earlier challenges"
          isBusy={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </Section>
  );
}
