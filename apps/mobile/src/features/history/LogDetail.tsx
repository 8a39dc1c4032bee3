import { formatLocalDate } from '@coached/domain/localDate';
import type { WorkoutLog } from '@coached/domain/workoutLog';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useAccount } from '../../account/account.ts';
import { StackScreen } from '../../navigation/StackScreen.tsx';
import { useNavigation } from '../../navigation/useNavigation.ts';
import { AppText } from '../../ui/AppText.tsx';
import { Badge } from '../../ui/Badge.tsx';
import { ConfirmSheet } from '../../ui/ConfirmSheet.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { ScrollContent } from '../../ui/scrolling.tsx';
import { Section } from '../../ui/Section.tsx';
import { deleteLog } from '../logs/changeLog.ts';
import { formatScaling } from '../logs/formatLog.ts';
import { NewRecordsCard } from '../records/NewRecordsCard.tsx';
import { LogFigures } from './LogFigures.tsx';
import { LogSyncBadge } from './LogSyncBadge.tsx';
import { PerformedBlocks } from './PerformedBlocks.tsx';

export function LogDetail({ log }: { log: WorkoutLog }): ReactElement {
  const { clientId } = log;
  const account = useAccount();
  const { pushRoute, closeScreen } = useNavigation();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const scalingText = formatScaling(log);

  const confirmDeletion = (): void => {
    deleteLog(account, log);
    closeScreen();
  };
  const headerActions = (
    <>
      <IconButton
        icon={Pencil}
        label="Edit"
        onPress={() => pushRoute({ name: 'editLog', clientId })}
      />
      <IconButton
        icon={Trash}
        label="Delete"
        color="danger"
        onPress={() => setIsConfirmingDeletion(true)}
      />
    </>
  );

  return (
    <StackScreen actions={headerActions}>
      <ScrollContent>
        <Column gap="small">
          <AppText variant="label" color="accent">
            {formatLocalDate(log.localDate, 'dddd, MMMM D, YYYY')}
          </AppText>
          <AppText variant="screenTitle" role="heading">
            {log.title}
          </AppText>
          <Row gap="small" isWrapping>
            {log.isShared ? (
              <Badge icon={Users} label="Shared to feed" />
            ) : (
              <Badge icon={Lock} label="Only you" />
            )}
            {scalingText !== null && <Badge label={scalingText} />}
            <LogSyncBadge clientId={clientId} />
          </Row>
        </Column>
        <LogFigures log={log} />
        <NewRecordsCard log={log} />
        {log.note ? (
          <Section title="Private note">
            <AppText selectable>{log.note}</AppText>
          </Section>
        ) : null}
        <PerformedBlocks log={log} />
      </ScrollContent>
      {isConfirmingDeletion && (
        <ConfirmSheet
          title="Delete this log?"
          message="It will stop counting toward your streak, records and running challenges. This can’t be undone."
          confirmLabel="Delete log"
          isDestructive
          onConfirm={confirmDeletion}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </StackScreen>
  );
}
