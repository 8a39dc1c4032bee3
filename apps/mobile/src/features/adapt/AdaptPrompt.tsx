import type { Workout } from '@coached/domain/workout';
import Luggage from 'lucide-react-native/icons/luggage';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { AppText } from '../../ui/AppText.tsx';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { useAdaptOffer } from './useAdaptOffer.ts';

/** Offers "Adapt for me" when `workout` does not fit the member, and otherwise only another setup. */
export function AdaptPrompt({ workout }: { workout: Workout }): ReactElement {
  const { fitsMember, openAdaptation } = useAdaptOffer(workout);

  if (fitsMember) {
    return (
      <Button
        variant="text"
        icon={Luggage}
        label="Use another setup"
        onPress={openAdaptation}
        style={{ alignSelf: 'flex-start', marginVertical: -SPACING.medium }}
      />
    );
  }
  return (
    <Card>
      <AppText variant="secondary" color="text">
        Parts of this workout don’t match your equipment, level or Avoid list.
      </AppText>
      <Button icon={SlidersHorizontal} label="Adapt for me" onPress={openAdaptation} />
    </Card>
  );
}
