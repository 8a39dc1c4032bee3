import { useSetAtom } from 'jotai';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import {
  Animated,
  PanResponder,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { animateValue } from '../ui/motion.ts';
import { useColors } from '../ui/theme.ts';
import { CONTROL_HEIGHT, SPACING } from '../ui/tokens.ts';
import { StackEntryKeyContext, updateStackAtom } from './navigationAtoms.ts';
import { removeEntry, type StackEntry } from './stack.ts';
import { useNavigation } from './useNavigation.ts';

const MIN_BACK_SWIPE_DISTANCE = 100;

/** A released swipe is extended at its last velocity for this long, in either direction. */
const SWIPE_PROJECTION_MS = 200;

/** Slides a screen in and out, and follows the iOS edge swipe. */
export function StackCard({
  entry,
  children,
}: {
  entry: StackEntry;
  children: ReactNode;
}): ReactElement {
  const { key, isClosing } = entry;
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const { requestBackNavigation } = useNavigation();
  const updateStack = useSetAtom(updateStackAtom);
  const [translateX] = useState(() => new Animated.Value(width));
  const [isSwiping, setIsSwiping] = useState(false);

  const [edgeSwipe] = useState(() =>
    PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderGrant: () => setIsSwiping(true),
      onPanResponderMove: (_event, { dx }) => translateX.setValue(Math.max(0, dx)),
      onPanResponderRelease: (_event, { dx, vx }) => {
        if (dx + vx * SWIPE_PROJECTION_MS > MIN_BACK_SWIPE_DISTANCE) {
          requestBackNavigation();
        }
        setIsSwiping(false);
      },
      onPanResponderTerminate: () => setIsSwiping(false),
    }),
  );

  useEffect(() => {
    if (isClosing) {
      void animateValue(translateX, width).then(() =>
        updateStack((stack) => removeEntry(stack, key)),
      );
    } else if (!isSwiping) {
      void animateValue(translateX, 0);
    }
  }, [isClosing, isSwiping, key, translateX, updateStack, width]);

  return (
    <Animated.View
      testID="stack-card"
      onAccessibilityEscape={requestBackNavigation}
      style={{ flex: 1, backgroundColor: colors.background, transform: [{ translateX }] }}
    >
      <StackEntryKeyContext value={key}>{children}</StackEntryKeyContext>
      {Platform.OS === 'ios' && (
        <View
          testID="swipe-edge"
          {...edgeSwipe.panHandlers}
          style={[styles.edge, { top: insets.top + CONTROL_HEIGHT }]}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  edge: { position: 'absolute', left: 0, bottom: 0, width: SPACING.gutter },
});
