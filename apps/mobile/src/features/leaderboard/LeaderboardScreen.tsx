import type { LeaderboardScope } from '@coached/api/endpoints/leaderboard';
import { useState, type ReactElement } from 'react';
import { StackScreen } from '../../navigation/StackScreen.tsx';
import { Column } from '../../ui/layout.tsx';
import { toOptions } from '../../ui/option.ts';
import { SegmentedControl } from '../../ui/SegmentedControl.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { EntitlementGate } from '../subscription/EntitlementGate.tsx';
import { Ranking } from './Ranking.tsx';

const SCOPE_OPTIONS = toOptions({ friends: 'Friends', teammates: 'Teammates' });

export function LeaderboardScreen(): ReactElement {
  const [scope, setScope] = useState<LeaderboardScope>('friends');
  return (
    <StackScreen title="Leaderboard">
      <EntitlementGate
        purpose="see the leaderboard"
        description="Compare your streak with your friends’ and teammates’."
      >
        <Column style={{ paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.small }}>
          <SegmentedControl options={SCOPE_OPTIONS} value={scope} onChange={setScope} />
        </Column>
        <Ranking key={scope} scope={scope} />
      </EntitlementGate>
    </StackScreen>
  );
}
