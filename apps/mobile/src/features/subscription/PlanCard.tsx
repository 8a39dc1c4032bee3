import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { PlanOffer } from '../../platform/subscriptions.ts';
import { AppText } from '../../ui/AppText.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { Row } from '../../ui/layout.tsx';
import { useColors } from '../../ui/theme.ts';
import { CARD_RADIUS, SPACING } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { BILLING_PERIOD_LABELS, PLAN_LABELS } from './planText.ts';

type PlanCardProps = { offer: PlanOffer; isSelected: boolean; onPress: () => void };

export function PlanCard({ offer, isSelected, onPress }: PlanCardProps): ReactElement {
  const colors = useColors();
  const borderColor = isSelected ? colors.accent : colors.raised;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, { backgroundColor: colors.surface, borderColor }]}
    >
      <Row style={{ justifyContent: 'space-between' }}>
        <AppText variant="strong">{PLAN_LABELS[offer.plan]}</AppText>
        <Icon icon={isSelected ? CircleCheck : Circle} color={isSelected ? 'accent' : 'border'} />
      </Row>
      <AppText variant="screenTitle">{offer.displayPrice}</AppText>
      <AppText variant="secondary">{BILLING_PERIOD_LABELS[offer.plan]}</AppText>
      {offer.trialLength !== null && (
        <AppText variant="label" color="success">
          {offer.trialLength} free
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    minWidth: 136,
    borderWidth: 2,
    borderRadius: CARD_RADIUS,
    padding: SPACING.gutter,
    gap: SPACING.tiny,
  },
});
