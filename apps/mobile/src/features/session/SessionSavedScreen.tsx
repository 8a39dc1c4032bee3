import { formatScore } from '@coached/domain/score';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useNavigation } from '../../navigation/useNavigation.ts';
import { OfflineBanner } from '../../sync/OfflineBanner.tsx';
import { AppText } from '../../ui/AppText.tsx';
import { Button } from '../../ui/Button.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { Column } from '../../ui/layout.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScrollContent } from '../../ui/scrolling.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { ContributionCard } from '../challenges/ContributionCard.tsx';
import { CompletedFriendChallenges } from '../friendChallenges/CompletedFriendChallenges.tsx';
import { formatLogDuration } from '../logs/formatLog.ts';
import { useLog } from '../logs/useLog.ts';
import { NewRecordsCard } from '../records/NewRecordsCard.tsx';
import { WeekCard } from '../streak/WeekCard.tsx';

export function SessionSavedScreen({ clientId }: { clientId: string }): ReactElement {
  const { openTab } = useNavigation();
  const log = useLog(clientId);
  return (
    <Screen footer={<Button variant="filled" label="Done" onPress={() => openTab('today')} />}>
      {log && (
        <ScrollContent>
          <Column gap="small" style={{ alignItems: 'center', paddingTop: SPACING.section }}>
            <Icon icon={CircleCheck} color="success" size={56} />
            <AppText variant="screenTitle" role="heading" isCentered>
              Workout saved
            </AppText>
            <AppText color="muted" isCentered>
              {log.title}
            </AppText>
            <AppText variant="statistic" color="accent" isCentered>
              {formatScore(log) ?? formatLogDuration(log.durationSec)}
            </AppText>
          </Column>
          <NewRecordsCard log={log} />
          <CompletedFriendChallenges log={log} />
          <WeekCard />
          <ContributionCard log={log} />
          <OfflineBanner message="Saved on this phone. It syncs when you’re back online." />
        </ScrollContent>
      )}
    </Screen>
  );
}
