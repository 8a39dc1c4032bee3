import { formatTimeAgo } from '@coached/domain/formatTimeAgo';
import type { Timestamp } from '@coached/domain/zonedTime';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { deviceTimeAtom } from '../../account/timeAtoms.ts';
import { AppText } from '../../ui/AppText.tsx';

export function TimeAgo({ timestamp }: { timestamp: Timestamp }): ReactElement {
  const deviceTime = useAtomValue(deviceTimeAtom);
  return <AppText variant="caption">{formatTimeAgo(timestamp, deviceTime)}</AppText>;
}
