import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { ColorSchemeContext } from '../../ui/theme.ts';
import { SessionPlayer } from './player/SessionPlayer.tsx';
import { activeSessionAtom, timerPositionAtom } from './sessionAtoms.ts';
import { SessionSummary } from './SessionSummary.tsx';

export function SessionScreen(): ReactElement | null {
  const session = useAtomValue(activeSessionAtom);
  const position = useAtomValue(timerPositionAtom);
  if (!session) {
    return null;
  }
  if (!position) {
    return <SessionSummary session={session} />;
  }
  return (
    <ColorSchemeContext value="dark">
      <SessionPlayer workout={session.workout} position={position} />
    </ColorSchemeContext>
  );
}
