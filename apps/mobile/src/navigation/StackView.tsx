import { useAtomValue } from 'jotai';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { navigationAtom } from './navigationAtoms.ts';
import type { Route } from './route.ts';
import { findTopEntry } from './stack.ts';
import { StackCard } from './StackCard.tsx';
import { StackLayer } from './StackLayer.tsx';
import { useAndroidBack } from './useAndroidBack.ts';
import { useNavigation } from './useNavigation.ts';

type StackViewProps = {
  RouteScreen: ComponentType<{ route: Route }>;
  /** The tabs, below every route. */
  children: ReactNode;
};

export function StackView({ RouteScreen, children }: StackViewProps): ReactElement {
  const { stack } = useAtomValue(navigationAtom);
  const topEntry = findTopEntry(stack);
  useAndroidBack(useNavigation().requestBackNavigation);

  return (
    <View style={{ flex: 1, overflow: 'hidden' }}>
      <StackLayer isCovered={topEntry !== null}>{children}</StackLayer>
      {stack.map((entry) => (
        <StackLayer key={entry.key} isCovered={entry !== topEntry}>
          <StackCard entry={entry}>
            <RouteScreen route={entry.route} />
          </StackCard>
        </StackLayer>
      ))}
    </View>
  );
}
