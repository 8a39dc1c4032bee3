import type { NotificationType } from '@coached/domain/notification';
import { useAtomValue } from 'jotai';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useAccount } from '../../account/account.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Card } from '../../ui/Card.tsx';
import { toOptions } from '../../ui/option.ts';
import { Section } from '../../ui/Section.tsx';
import { SwitchRow } from '../../ui/SwitchRow.tsx';
import {
  openReminderPermissionSettings,
  reminderPermissionAtom,
} from '../calendar/reminderPermission.ts';
import { useProfile, useUpdateProfile } from '../profile/profileState.ts';

const NOTIFICATION_OPTIONS = toOptions<NotificationType>({
  reminder: 'Workout reminders',
  coach_message: 'Coach messages',
  challenge_week: 'New challenge weeks',
  friend_request: 'Friend requests',
  friend_challenge: 'Friend challenges',
});

export function NotificationsSection(): ReactElement {
  const account = useAccount();
  const { mutedNotificationTypes } = useProfile();
  const updateProfile = useUpdateProfile();
  const isPermissionDenied = useAtomValue(reminderPermissionAtom) === 'denied';

  const setTypeEnabled = (type: NotificationType, isEnabled: boolean): void => {
    const otherTypes = mutedNotificationTypes.filter((mutedType) => mutedType !== type);
    updateProfile({ mutedNotificationTypes: isEnabled ? otherTypes : [...otherTypes, type] });
  };
  return (
    <Section title="Notifications">
      {isPermissionDenied && (
        <Banner
          icon={BellOff}
          message="Your phone is blocking notifications from this app."
          action={{
            label: 'Open settings',
            onPress: () => openReminderPermissionSettings(account),
          }}
        />
      )}
      <Card>
        {NOTIFICATION_OPTIONS.map(({ value: type, label }) => (
          <SwitchRow
            key={type}
            label={label}
            value={!mutedNotificationTypes.includes(type)}
            onChange={(isEnabled) => setTypeEnabled(type, isEnabled)}
          />
        ))}
      </Card>
    </Section>
  );
}
