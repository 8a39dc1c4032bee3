import { AccessibilityInfo, Animated, Easing } from 'react-native';
import { MOTION_DURATION_MS } from './tokens.ts';

/** Animates `value` on the native thread, or sets it at once under Reduce Motion. */
export async function animateValue(value: Animated.Value, toValue: number): Promise<void> {
  if (await AccessibilityInfo.isReduceMotionEnabled()) {
    value.setValue(toValue);
    return;
  }
  const config = {
    toValue,
    duration: MOTION_DURATION_MS,
    easing: Easing.bezier(0.2, 0, 0, 1),
    useNativeDriver: true,
  };
  await new Promise((resolve) => Animated.timing(value, config).start(resolve));
}
