import type { Plan } from '@coached/domain/entitlement';
import { useQuery } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { StackScreen } from '../../navigation/StackScreen.tsx';
import { useOpenUrl } from '../../navigation/useOpenUrl.ts';
import { usePlatform } from '../../platform/platform.ts';
import { QueryPlaceholder } from '../../sync/QueryPlaceholder.tsx';
import { AppText } from '../../ui/AppText.tsx';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { ButtonRow } from '../../ui/ButtonRow.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { ScrollContent } from '../../ui/scrolling.tsx';
import { subscriptionsAtom } from './entitlementState.ts';
import { NoPlansState } from './NoPlansState.tsx';
import { PlanCard } from './PlanCard.tsx';
import { formatRenewalTerms } from './planText.ts';
import { usePurchaseActions } from './usePurchaseActions.ts';

const BENEFITS = [
  'Your coach’s workouts, with timers',
  'Sessions generated for your equipment',
  'Records, trends and reminders',
  'Challenges, friends and kudos',
];

export function PlanSelection({ purpose }: { purpose: string }): ReactElement {
  const { config } = usePlatform();
  const openUrl = useOpenUrl();
  const subscriptions = useAtomValue(subscriptionsAtom);
  const { sendRequest, pendingRequest, message } = usePurchaseActions();
  const [selectedPlan, setSelectedPlan] = useState<Plan>('annual');
  // Prices and trial eligibility are never shown from a cache.
  const offersQuery = useQuery({
    queryKey: ['planOffers'],
    queryFn: () => subscriptions.fetchPlanOffers(),
    gcTime: 0,
    meta: { isTransient: true },
  });
  const offers = offersQuery.data;
  const selectedOffer = offers?.find(({ plan }) => plan === selectedPlan) ?? offers?.[0];

  const footer = (
    <>
      {message !== null && <Banner message={message} />}
      {selectedOffer && (
        <>
          <Button
            variant="filled"
            label={selectedOffer.trialLength === null ? 'Subscribe' : 'Start free trial'}
            isBusy={pendingRequest === selectedOffer.plan}
            isDisabled={pendingRequest !== null}
            onPress={() => sendRequest(selectedOffer.plan)}
          />
          <AppText variant="caption" isCentered maxFontSizeMultiplier={1.3}>
            {formatRenewalTerms(selectedOffer)}
          </AppText>
        </>
      )}
      <ButtonRow>
        <Button
          variant="text"
          label="Restore"
          isBusy={pendingRequest === 'restore'}
          isDisabled={pendingRequest !== null}
          onPress={() => sendRequest('restore')}
        />
        <Button variant="text" label="Terms" onPress={() => openUrl(config.termsUrl)} />
        <Button variant="text" label="Privacy" onPress={() => openUrl(config.privacyUrl)} />
      </ButtonRow>
    </>
  );

  return (
    <StackScreen isModal footer={footer}>
      <ScrollContent>
        <AppText variant="screenTitle" role="heading">
          Subscribe to {purpose}
        </AppText>
        {!offers && <QueryPlaceholder query={offersQuery} />}
        {offers?.length === 0 && <NoPlansState query={offersQuery} />}
        {offers && selectedOffer && (
          <Row role="radiogroup" aria-label="Plan" isWrapping style={{ alignItems: 'stretch' }}>
            {offers.map((offer) => (
              <PlanCard
                key={offer.plan}
                offer={offer}
                isSelected={offer === selectedOffer}
                onPress={() => setSelectedPlan(offer.plan)}
              />
            ))}
          </Row>
        )}
        <Column>
          {BENEFITS.map((benefit) => (
            <Row key={benefit}>
              <Icon icon={Check} color="accent" size={20} />
              <AppText>{benefit}</AppText>
            </Row>
          ))}
        </Column>
      </ScrollContent>
    </StackScreen>
  );
}
