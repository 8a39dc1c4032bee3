import { getErrorText } from '@coached/api/getErrorText';
import { useAtomValue } from 'jotai';
import { useState, type ReactElement } from 'react';
import { StackScreen } from '../../navigation/StackScreen.tsx';
import { OfflineBanner } from '../../sync/OfflineBanner.tsx';
import { AppText } from '../../ui/AppText.tsx';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { ConfirmSheet } from '../../ui/ConfirmSheet.tsx';
import { ErrorText } from '../../ui/ErrorText.tsx';
import { ScrollContent } from '../../ui/scrolling.tsx';
import { Section } from '../../ui/Section.tsx';
import { useCommunity } from '../coaches/communityState.ts';
import { cachedEntitlementAtom } from '../subscription/entitlementState.ts';
import { ManagementButton } from '../subscription/ManagementButton.tsx';
import { ExportButton } from './ExportButton.tsx';
import { useDeleteAccount } from './useDeleteAccount.ts';

export function DeleteAccountScreen(): ReactElement {
  const { community } = useCommunity();
  const billingStore = useAtomValue(cachedEntitlementAtom)?.entitlement.store;
  const deletion = useDeleteAccount();
  const [isConfirming, setIsConfirming] = useState(false);

  const footer = (
    <>
      <ErrorText message={deletion.error && getErrorText(deletion.error)} />
      <Button
        variant="danger"
        label="Delete my account"
        isBusy={deletion.isPending}
        onPress={() => setIsConfirming(true)}
      />
    </>
  );
  return (
    <StackScreen title="Delete account" footer={footer}>
      <ScrollContent>
        <OfflineBanner message="You’re offline. Deleting your account needs a connection." />
        <AppText>
          This removes your profile, logs, records, comments and friendships at once, from our
          servers and from this phone.
        </AppText>
        {community?.isOwnCommunity && (
          <AppText>
            It also closes your community, with its picks and challenges. Your members keep their
            logs.
          </AppText>
        )}
        <Card>
          <Section title="Billing doesn’t stop">
            <AppText color="muted">
              If you have a subscription, cancel it in the store where you bought it. Deleting your
              account doesn’t cancel it.
            </AppText>
            {billingStore && <ManagementButton store={billingStore} />}
          </Section>
        </Card>
        <Card>
          <Section title="Keep a copy">
            <AppText color="muted">Save your logs and other data as a JSON file first.</AppText>
            <ExportButton />
          </Section>
        </Card>
      </ScrollContent>
      {isConfirming && (
        <ConfirmSheet
          title="Delete your account?"
          message="This can’t be undone."
          confirmLabel="Delete permanently"
          cancelLabel="Keep my account"
          isDestructive
          onConfirm={deletion.mutate}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </StackScreen>
  );
}
