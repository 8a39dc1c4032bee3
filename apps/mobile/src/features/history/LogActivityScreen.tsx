import { buildLog } from '@coached/domain/buildLog';
import type { LogInput } from '@coached/domain/workoutLog';
import { useSetAtom } from 'jotai';
import { useState, type ReactElement } from 'react';
import { useAccount } from '../../account/account.ts';
import { noticeAtom } from '../../navigation/noticeAtom.ts';
import { useNavigation } from '../../navigation/useNavigation.ts';
import { enqueueWrite } from '../../sync/writeQueue.ts';
import { saveLogWrite } from '../logs/logWrites.ts';
import { ActivityForm } from './ActivityForm.tsx';

export function LogActivityScreen(): ReactElement {
  const account = useAccount();
  const { closeScreen } = useNavigation();
  const showNotice = useSetAtom(noticeAtom);
  // One id for the life of the form, so that repeated taps on Save store one log.
  const [clientId] = useState(() => account.platform.createUuid());

  const saveActivity = (input: LogInput): void => {
    const log = buildLog(input, null);
    enqueueWrite(account, saveLogWrite, log);
    showNotice({ message: `${log.title} logged.` });
    closeScreen();
  };
  return <ActivityForm clientId={clientId} log={null} onSubmit={saveActivity} />;
}
