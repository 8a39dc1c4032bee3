import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from './AppText.tsx';
import { useColors } from './theme.ts';
import { CONTROL_HEIGHT, CONTROL_RADIUS, SPACING } from './tokens.ts';
import { Touchable } from './Touchable.tsx';

/** Appears below the header, so that Back and the header actions stay reachable. */
export function Toast({
  message,
  onPress,
}: {
  message: string;
  onPress: () => void;
}): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Touchable
      onPress={onPress}
      style={[styles.toast, { top: insets.top + CONTROL_HEIGHT, backgroundColor: colors.text }]}
    >
      <AppText variant="label" color="background" numberOfLines={4}>
        {message}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SPACING.gutter,
    right: SPACING.gutter,
    borderRadius: CONTROL_RADIUS,
    padding: SPACING.gutter,
  },
});
