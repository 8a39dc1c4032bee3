import { searchCoachesEndpoint } from '@coached/api/endpoints/coaches';
import { findInviteCode } from '@coached/domain/inviteLink';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useSearchText } from '../../forms/useSearchText.ts';
import { StackScreen } from '../../navigation/StackScreen.tsx';
import { useNavigation } from '../../navigation/useNavigation.ts';
import { useApiQuery } from '../../sync/apiQueries.ts';
import { QueryPlaceholder } from '../../sync/QueryPlaceholder.tsx';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { ListContent } from '../../ui/scrolling.tsx';
import { SearchField } from '../../ui/SearchField.tsx';
import { CoachSummary } from './CoachSummary.tsx';
import { JoinButton } from './JoinButton.tsx';

type JoinCoachScreenProps = { inviteCode?: string; isOnboarding?: boolean };

export function JoinCoachScreen({ inviteCode, isOnboarding }: JoinCoachScreenProps): ReactElement {
  const { pushRoute, closeScreen } = useNavigation();
  const { field, search } = useSearchText(inviteCode);
  const query = useApiQuery(
    searchCoachesEndpoint,
    { query: { search: findInviteCode(search) ?? search } },
    { isTransient: true },
  );
  const coaches = query.data?.items ?? [];

  return (
    <StackScreen
      title="Join a coach"
      footer={isOnboarding && <Button variant="text" label="Skip for now" onPress={closeScreen} />}
    >
      <ListContent
        data={coaches}
        ListHeaderComponent={<SearchField label="Invite code or coach name" {...field} />}
        ListEmptyComponent={
          query.data ? (
            <EmptyState
              icon={SearchX}
              title="No coach found"
              message="Check the spelling, or ask your coach for their 8-character invite code."
            />
          ) : (
            <QueryPlaceholder query={query} />
          )
        }
        renderItem={({ item: coach }) => (
          <Card>
            <CoachSummary
              coach={coach}
              onPress={() => pushRoute({ name: 'coach', coachId: coach.id })}
            />
            <JoinButton coach={coach} isMainAction={coaches.length === 1} />
          </Card>
        )}
      />
    </StackScreen>
  );
}
