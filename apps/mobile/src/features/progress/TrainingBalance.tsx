import {
  calculateBalance,
  MIN_BALANCE_LOG_COUNT,
  type FocusBalance,
} from '@coached/domain/progress/calculateBalance';
import { useAtomValue } from 'jotai';
import Scale from 'lucide-react-native/icons/scale';
import { useMemo, type ReactElement } from 'react';
import { todayAtom } from '../../account/timeAtoms.ts';
import { AppText } from '../../ui/AppText.tsx';
import { Card } from '../../ui/Card.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Section } from '../../ui/Section.tsx';
import { logsAtom } from '../logs/logsAtom.ts';
import { useProfile } from '../profile/profileState.ts';
import { BalanceRow } from './BalanceRow.tsx';

function BalanceChart({ balance }: { balance: FocusBalance[] }): ReactElement {
  const allShares = balance.map(({ share }) => share);
  return (
    <>
      <AppText variant="secondary">
        Your minutes in the last 4 weeks. The line marks an even split for your goal.
      </AppText>
      {balance.map((focusBalance) => (
        <BalanceRow key={focusBalance.focus} {...focusBalance} allShares={allShares} />
      ))}
      {balance.some(({ status }) => status === 'skipping') && (
        <AppText variant="caption">
          Tap an area you’re skipping to generate a session for it.
        </AppText>
      )}
    </>
  );
}

export function TrainingBalance(): ReactElement {
  const logs = useAtomValue(logsAtom);
  const today = useAtomValue(todayAtom);
  const { goal } = useProfile();
  const balance = useMemo(() => calculateBalance({ logs, goal, today }), [logs, goal, today]);
  return (
    <Section title="Training balance">
      <Card>
        {balance ? (
          <BalanceChart balance={balance} />
        ) : (
          <EmptyState
            icon={Scale}
            title="Not enough data"
            message={`Log ${MIN_BALANCE_LOG_COUNT} sessions within 4 weeks to see which areas get too much or too little.`}
          />
        )}
      </Card>
    </Section>
  );
}
