import { useAtomValue } from 'jotai';
import noop from 'lodash/noop';
import type { ReactElement } from 'react';
import { timezoneAtom } from '../../account/timeAtoms.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { ButtonRow } from '../../ui/ButtonRow.tsx';
import { Card } from '../../ui/Card.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Section } from '../../ui/Section.tsx';
import { describeEntitlement } from './describeEntitlement.ts';
import { cachedEntitlementAtom, entitlementStatusAtom } from './entitlementState.ts';
import { ManagementButton } from './ManagementButton.tsx';
import { usePurchaseActions } from './usePurchaseActions.ts';
import { useRequireEntitlement } from './useRequireEntitlement.ts';
import { VerificationPrompt } from './VerificationPrompt.tsx';

function VisitorActions(): ReactElement {
  const requireEntitlement = useRequireEntitlement();
  const { sendRequest, pendingRequest, message } = usePurchaseActions();
  return (
    <>
      <ButtonRow>
        <Button label="Subscribe" onPress={() => requireEntitlement(noop, 'start training')} />
        <Button
          label="Restore"
          isBusy={pendingRequest === 'restore'}
          onPress={() => sendRequest('restore')}
        />
      </ButtonRow>
      {message !== null && <Banner message={message} />}
    </>
  );
}

export function SubscriptionSection(): ReactElement {
  const entitlement = useAtomValue(cachedEntitlementAtom)?.entitlement;
  const status = useAtomValue(entitlementStatusAtom);
  const timezone = useAtomValue(timezoneAtom);
  return (
    <Section title="Subscription">
      <Card>
        {entitlement && status !== 'unverified' ? (
          <>
            <ListRow {...describeEntitlement(entitlement, timezone)} />
            {!entitlement.active && <VisitorActions />}
            {/* A lapsed member needs the link too, to fix a failed payment. */}
            {entitlement.store !== null && <ManagementButton store={entitlement.store} />}
          </>
        ) : (
          <VerificationPrompt />
        )}
      </Card>
    </Section>
  );
}
