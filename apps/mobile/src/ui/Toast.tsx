import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from './AppText.tsx';
import { useColors } from './theme.ts';
import { CONTROL_RADIUS, SPACING } from './tokens.ts';
import { Touchable } from './Touchable.tsx';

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
      style={[styles.toast, { top: insets.top + SPACING.small, backgroundColor: colors.text }]}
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
