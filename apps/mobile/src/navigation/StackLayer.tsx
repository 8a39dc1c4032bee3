import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IsScreenCoveredContext } from '../ui/screenCoverage.ts';

/** A covered layer stays mounted, but receives no touches and is hidden from screen readers. */
export function StackLayer({
  isCovered,
  children,
}: {
  isCovered: boolean;
  children: ReactNode;
}): ReactElement {
  return (
    <View
      collapsable={false}
      aria-hidden={isCovered}
      style={[StyleSheet.absoluteFill, { pointerEvents: isCovered ? 'none' : 'auto' }]}
    >
      <IsScreenCoveredContext value={isCovered}>{children}</IsScreenCoveredContext>
    </View>
  );
}
