import type { LogChanges } from '@coached/domain/workoutLog';
import { useState, type ReactElement } from 'react';
import { useAccount } from '../../account/account.ts';
import { useNavigation } from '../../navigation/useNavigation.ts';
import { editLog } from '../logs/changeLog.ts';
import { useLog } from '../logs/useLog.ts';
import { ActivityForm } from './ActivityForm.tsx';
import { DeletedLogNotice } from './DeletedLogNotice.tsx';
import { WorkoutLogForm } from './WorkoutLogForm.tsx';

export function EditLogScreen({ clientId }: { clientId: string }): ReactElement {
  const account = useAccount();
  const { closeScreen } = useNavigation();
  const currentLog = useLog(clientId);
  // Changes are relative to the log that filled the form, even when a sync updates it meanwhile.
  const [log] = useState(currentLog);
  if (!log || !currentLog) {
    return <DeletedLogNotice />;
  }

  const saveChanges = (fields: LogChanges): void => {
    editLog(account, log, fields);
    closeScreen();
  };
  return log.workoutFormat === null ? (
    <ActivityForm clientId={clientId} log={log} onSubmit={saveChanges} />
  ) : (
    <WorkoutLogForm log={log} format={log.workoutFormat} onSubmit={saveChanges} />
  );
}
