import type { Store } from '@coached/domain/entitlement';
import { useAtomValue } from 'jotai';
import noop from 'lodash/noop';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { timezoneAtom } from '../../account/timeAtoms.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { ButtonRow } from '../../ui/ButtonRow.tsx';
import { Card } from '../../ui/Card.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Section } from '../../ui/Section.tsx';
import { describeEntitlement } from './describeEntitlement.ts';
import { cachedEntitlementAtom, entitlementStatusAtom } from './entitlementState.ts';
import { usePurchaseActions } from './usePurchaseActions.ts';
import { useRequireEntitlement } from './useRequireEntitlement.ts';
import { VerificationPrompt } from './VerificationPrompt.tsx';

const MANAGEMENT_LINKS: Record<Store, { label: string; url: string }> = {
  app_store: {
    label: 'Manage in App Store',
    url: 'https://apps.apple.com/account/subscriptions',
  },
  google_play: {
    label: 'Manage in Google Play',
    url: 'https://play.google.com/store/account/subscriptions',
  },
};

function ManagementButton({ store }: { store: Store }): ReactElement {
  const { label, url } = MANAGEMENT_LINKS[store];
  return <Button label={label} icon={ExternalLink} onPress={() => void Linking.openURL(url)} />;
}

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
