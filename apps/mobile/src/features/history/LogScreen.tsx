import type { ReactElement } from 'react';
import { useLog } from '../logs/useLog.ts';
import { DeletedLogNotice } from './DeletedLogNotice.tsx';
import { LogDetail } from './LogDetail.tsx';

export function LogScreen({ clientId }: { clientId: string }): ReactElement {
  const log = useLog(clientId);
  return log ? <LogDetail log={log} /> : <DeletedLogNotice />;
}
