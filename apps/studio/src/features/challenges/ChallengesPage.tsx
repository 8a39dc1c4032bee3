import { listStudioChallengesEndpoint } from '@coached/api/endpoints/studioChallenges';
import { Button } from '@mantine/core';
import { Plus, Trophy } from 'lucide-react';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { usePagedApiQuery } from '../../api/usePagedApiQuery.ts';
import { Page } from '../../ui/Page.tsx';
import { PagedContent } from '../../ui/PagedContent.tsx';
import { Placeholder } from '../../ui/Placeholder.tsx';
import { RowList } from '../../ui/RowList.tsx';
import { ChallengeRow } from './ChallengeRow.tsx';
import { useLiveProgress } from './useLiveProgress.ts';

export function ChallengesPage(): ReactElement {
  const query = usePagedApiQuery(listStudioChallengesEndpoint, { query: {} });
  const getProgress = useLiveProgress();

  return (
    <Page
      title="Challenges"
      description="Everyone’s training adds up toward one shared goal."
      actions={
        <Button component={Link} to="/challenges/new" leftSection={<Plus size={18} />}>
          New challenge
        </Button>
      }
    >
      <PagedContent
        query={query}
        emptyState={
          <Placeholder
            icon={Trophy}
            title="No challenges yet"
            description="Set a goal and fill the first week. You can add the later weeks while it runs."
          />
        }
      >
        {(challenges) => (
          <RowList label="Challenges" items={challenges} getKey={({ id }) => id}>
            {(challenge) => (
              <ChallengeRow challenge={challenge} progress={getProgress(challenge)} />
            )}
          </RowList>
        )}
      </PagedContent>
    </Page>
  );
}
