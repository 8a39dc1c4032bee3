import { useSafeAreaFrame } from 'react-native-safe-area-context';

const FULL_SIZE_SCREEN_HEIGHT = 844;

/** Returns the factor, at most 1, by which the player's fixed sizes shrink on a short screen. */
export function usePlayerScale(): number {
  return Math.min(1, useSafeAreaFrame().height / FULL_SIZE_SCREEN_HEIGHT);
}
