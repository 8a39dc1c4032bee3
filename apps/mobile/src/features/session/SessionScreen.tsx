import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { usePlatform } from '../../platform/platform.ts';
import { ErrorBoundary } from '../../ui/ErrorBoundary.tsx';
import { ColorSchemeContext } from '../../ui/theme.ts';
import { SessionPlayer } from './player/SessionPlayer.tsx';
import { activeSessionAtom, timerPositionAtom } from './sessionAtoms.ts';
import { SessionErrorScreen } from './SessionErrorScreen.tsx';
import { SessionSummary } from './SessionSummary.tsx';

function PlayerOrSummary(): ReactElement | null {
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

export function SessionScreen(): ReactElement {
  const { crashReporter } = usePlatform();
  return (
    <ErrorBoundary
      onError={crashReporter.recordError}
      renderFallback={(remountSession) => <SessionErrorScreen onRemount={remountSession} />}
    >
      <PlayerOrSummary />
    </ErrorBoundary>
  );
}
