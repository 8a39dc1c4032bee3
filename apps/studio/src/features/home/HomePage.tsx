import { getStudioHomeEndpoint } from '@coached/api/endpoints/studioHome';
import { Button, Grid, Stack } from '@mantine/core';
import { Flag } from 'lucide-react';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { useApiQuery } from '../../api/useApiQuery.ts';
import { Page } from '../../ui/Page.tsx';
import { QueryContent } from '../../ui/QueryContent.tsx';
import { useCoach } from '../session/useCoach.ts';
import { ActivitySection } from './ActivitySection.tsx';
import { AnnouncementSection } from './AnnouncementSection.tsx';
import { AttentionSection } from './AttentionSection.tsx';
import { FirstStepsSection } from './FirstStepsSection.tsx';

export function HomePage(): ReactElement {
  const { memberCount } = useCoach();
  const query = useApiQuery(getStudioHomeEndpoint, {});

  return (
    <Page
      title="Home"
      actions={
        query.data?.hasOpenReport && (
          <Button
            component={Link}
            to="/reports"
            variant="light"
            color="danger"
            leftSection={<Flag size={16} />}
          >
            Review reported content
          </Button>
        )
      }
    >
      <QueryContent query={query}>
        {(home) => (
          <>
            <FirstStepsSection home={home} />
            {memberCount > 0 && (
              <Grid gap="lg">
                <Grid.Col span={{ base: 12, lg: 5 }}>
                  <Stack gap="lg">
                    <ActivitySection activeMemberCount={home.activeMemberCount} />
                    <AnnouncementSection />
                  </Stack>
                </Grid.Col>
                <Grid.Col span={{ base: 12, lg: 7 }}>
                  <AttentionSection items={home.attentionItems} />
                </Grid.Col>
              </Grid>
            )}
          </>
        )}
      </QueryContent>
    </Page>
  );
}
