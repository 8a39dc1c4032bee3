import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useColors } from './theme.ts';
import { CARD_RADIUS, SPACING } from './tokens.ts';
import { Touchable } from './Touchable.tsx';

type CardProps = {
  children: ReactNode;
  /** Makes the whole card one button, so it must not contain another control. */
  onPress?: () => void;
  style?: ViewProps['style'];
};

export function Card({ children, onPress, style }: CardProps): ReactElement {
  const cardStyle = [styles.card, { backgroundColor: useColors().surface }, style];
  if (onPress) {
    return (
      <Touchable onPress={() => onPress()} style={cardStyle}>
        {children}
      </Touchable>
    );
  }
  return <View style={cardStyle}>{children}</View>;
}

const styles = StyleSheet.create({
  card: {
    borderRadius: CARD_RADIUS,
    padding: SPACING.gutter,
    gap: SPACING.medium,
    justifyContent: 'flex-start',
    overflow: 'hidden',
  },
});
