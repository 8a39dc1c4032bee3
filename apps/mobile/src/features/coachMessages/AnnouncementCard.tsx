import { getAnnouncementEndpoint } from '@coached/api/endpoints/announcement';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactElement } from 'react';
import { useApiQuery } from '../../sync/apiQueries.ts';
import { CoachTextCard } from './CoachTextCard.tsx';

export function AnnouncementCard(): ReactElement | null {
  const announcement = useApiQuery(getAnnouncementEndpoint, {}).data?.announcement;
  if (!announcement) {
    return null;
  }
  return (
    <CoachTextCard
      icon={Pin}
      title={`Pinned by ${announcement.coachName}`}
      timestamp={announcement.pinnedAt}
      text={announcement.text}
    />
  );
}
