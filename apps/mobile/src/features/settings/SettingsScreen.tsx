import type { ReactElement } from 'react';
import { StackScreen } from '../../navigation/StackScreen.tsx';
import { OfflineBanner } from '../../sync/OfflineBanner.tsx';
import { ScrollContent } from '../../ui/scrolling.tsx';
import { SubscriptionSection } from '../subscription/SubscriptionSection.tsx';
import { AccountSection } from './AccountSection.tsx';
import { CommunitySection } from './CommunitySection.tsx';
import { HelpSection } from './HelpSection.tsx';
import { NotificationsSection } from './NotificationsSection.tsx';
import { ProfileCard } from './ProfileCard.tsx';
import { TrainingSection } from './TrainingSection.tsx';
import { UnitsSection } from './UnitsSection.tsx';

export function SettingsScreen(): ReactElement {
  return (
    <StackScreen title="Settings">
      <ScrollContent>
        <OfflineBanner message="You’re offline. Your changes will sync later." />
        <ProfileCard />
        <TrainingSection />
        <UnitsSection />
        <NotificationsSection />
        <SubscriptionSection />
        <CommunitySection />
        <HelpSection />
        <AccountSection />
      </ScrollContent>
    </StackScreen>
  );
}
