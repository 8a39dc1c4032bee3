import { getChallengeEndpoint } from '@coached/api/endpoints/challenges';
import { hasErrorCode } from '@coached/api/errors';
import { countUnlockedWeeks } from '@coached/domain/challenge';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { todayAtom } from '../../account/timeAtoms.ts';
import { StackScreen } from '../../navigation/StackScreen.tsx';
import { useApiQuery } from '../../sync/apiQueries.ts';
import { OfflineBanner } from '../../sync/OfflineBanner.tsx';
import { QueryPlaceholder } from '../../sync/QueryPlaceholder.tsx';
import { usePullToRefresh } from '../../sync/usePullToRefresh.ts';
import { AppText } from '../../ui/AppText.tsx';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { ScrollContent } from '../../ui/scrolling.tsx';
import { ChallengeTitle } from './ChallengeTitle.tsx';
import { FailedJoinNotice } from './FailedJoinNotice.tsx';
import { GoalProgress } from './GoalProgress.tsx';
import { useJoinAction } from './useJoinAction.ts';
import { WeekSection } from './WeekSection.tsx';

export function ChallengeScreen({ challengeId }: { challengeId: string }): ReactElement {
  const query = useApiQuery(getChallengeEndpoint, { params: { challengeId } });
  // The cache outlives a challenge that its coach has deleted.
  const challenge = hasErrorCode(query.error, 'not_found') ? undefined : query.data;
  const today = useAtomValue(todayAtom);
  const joinAction = useJoinAction(challenge);
  const refresh = usePullToRefresh();
  return (
    <StackScreen
      title="Challenge"
      footer={joinAction && <Button variant="filled" {...joinAction} />}
    >
      {challenge ? (
        <ScrollContent refresh={refresh}>
          <OfflineBanner
            message="You’re offline. The total updates when you’re back."
            error={query.error}
          />
          <FailedJoinNotice challengeId={challenge.id} />
          <Card>
            <ChallengeTitle challenge={challenge} />
            <GoalProgress challenge={challenge} isProminent />
            <AppText variant="caption">
              Every workout and activity in these dates counts, even from before you join.
            </AppText>
          </Card>
          {challenge.schedule.map((week) => (
            <WeekSection
              key={week.weekIndex}
              week={week}
              isCurrent={week.weekIndex === countUnlockedWeeks(challenge, today) - 1}
            />
          ))}
        </ScrollContent>
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </StackScreen>
  );
}
