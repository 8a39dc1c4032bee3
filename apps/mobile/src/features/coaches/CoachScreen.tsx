import { getCoachEndpoint } from '@coached/api/endpoints/coaches';
import type { ReactElement } from 'react';
import { StackScreen } from '../../navigation/StackScreen.tsx';
import { useApiQuery } from '../../sync/apiQueries.ts';
import { QueryPlaceholder } from '../../sync/QueryPlaceholder.tsx';
import { usePullToRefresh } from '../../sync/usePullToRefresh.ts';
import { Card } from '../../ui/Card.tsx';
import { ScrollContent } from '../../ui/scrolling.tsx';
import { Section } from '../../ui/Section.tsx';
import { CoachChallenges } from '../challenges/CoachChallenges.tsx';
import { CoachSummary } from './CoachSummary.tsx';
import { JoinButton } from './JoinButton.tsx';
import { PickCarousel } from './PickCarousel.tsx';

export function CoachScreen({ coachId }: { coachId: string }): ReactElement {
  const query = useApiQuery(getCoachEndpoint, { params: { coachId } });
  const refresh = usePullToRefresh();
  return (
    <StackScreen title="Coach">
      {query.data ? (
        <ScrollContent refresh={refresh}>
          <Card>
            <CoachSummary coach={query.data} />
            <JoinButton coach={query.data} isMainAction />
          </Card>
          <Section title="Picks">
            <PickCarousel coachId={coachId} />
          </Section>
          <CoachChallenges coachId={coachId} />
        </ScrollContent>
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </StackScreen>
  );
}
