import { formatLocalDate } from '@coached/domain/localDate';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { todayAtom } from '../../account/timeAtoms.ts';
import { usePullToRefresh } from '../../sync/usePullToRefresh.ts';
import { Screen } from '../../ui/Screen.tsx';
import { ScrollContent } from '../../ui/scrolling.tsx';
import { WeekCard } from '../streak/WeekCard.tsx';
import { SyncBanner } from '../unsyncedWrites/SyncBanner.tsx';
import { CoachSection } from './CoachSection.tsx';
import { NextStepCard } from './NextStepCard.tsx';

export function TodayScreen(): ReactElement {
  const today = useAtomValue(todayAtom);
  const refresh = usePullToRefresh();
  return (
    <Screen title={formatLocalDate(today, 'dddd')} isTab>
      <ScrollContent refresh={refresh}>
        <SyncBanner />
        <WeekCard />
        <NextStepCard />
        <CoachSection />
      </ScrollContent>
    </Screen>
  );
}
