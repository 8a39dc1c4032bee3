import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useAccount } from '../../account/account.ts';
import { useNavigation } from '../../navigation/useNavigation.ts';
import { ConfirmSheet } from '../../ui/ConfirmSheet.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import type { CalendarEntry } from './scheduleAtom.ts';
import { deleteScheduleEntryWrite, enqueueScheduleWrite } from './scheduleWrites.ts';

export function DeleteEntryButton({ entry }: { entry: CalendarEntry }): ReactElement {
  const { title } = entry.workout;
  const account = useAccount();
  const { closeScreen } = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);

  const deleteEntry = (): void => {
    enqueueScheduleWrite(account, deleteScheduleEntryWrite, { id: entry.id, title });
    closeScreen();
  };
  return (
    <>
      <IconButton
        icon={Trash}
        color="danger"
        label="Delete"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Delete this entry?"
          message={`“${title}” leaves your calendar and its reminder is cancelled. Your logs stay.`}
          confirmLabel="Delete entry"
          isDestructive
          onConfirm={deleteEntry}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
