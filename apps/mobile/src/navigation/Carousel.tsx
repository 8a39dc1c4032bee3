import { useSetAtom } from 'jotai';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SPACING } from '../ui/tokens.ts';
import { isTabSwipeLockedAtom } from './navigationAtoms.ts';

/** A horizontal list that reaches the screen's edges and keeps its swipes from the tab view. */
export function Carousel({ children }: { children: ReactNode }): ReactElement {
  const setIsTabSwipeLocked = useSetAtom(isTabSwipeLockedAtom);
  const lockTabSwipe = (): void => setIsTabSwipeLocked(true);
  const unlockTabSwipe = (): void => setIsTabSwipeLocked(false);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onTouchStart={lockTabSwipe}
      onTouchEnd={unlockTabSwipe}
      // Android cancels the touch when the drag begins.
      onTouchCancel={unlockTabSwipe}
      onScrollBeginDrag={lockTabSwipe}
      onScrollEndDrag={unlockTabSwipe}
      style={{ flexGrow: 0, marginHorizontal: -SPACING.gutter }}
      contentContainerStyle={{ paddingHorizontal: SPACING.gutter, gap: SPACING.small }}
    >
      {children}
    </ScrollView>
  );
}
