import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from './AppText.tsx';
import type { Action } from './Button.tsx';
import { Icon } from './Icon.tsx';
import { Row } from './layout.tsx';
import { useColors } from './theme.ts';
import { CONTROL_RADIUS, SPACING } from './tokens.ts';
import { Touchable } from './Touchable.tsx';

const MIN_TILE_WIDTH = 88;

/** A secondary action with its icon above its label, so that three fit on one line. */
export function ActionTile({ icon, label, onPress }: Action & { icon: LucideIcon }): ReactElement {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable
      onPress={() => onPress()}
      style={[
        styles.tile,
        { backgroundColor: colors.raised, flexBasis: MIN_TILE_WIDTH * fontScale },
      ]}
    >
      <Icon icon={icon} size={22} />
      <AppText variant="caption" color="text" isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function ActionTileRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row gap="small" isWrapping style={{ alignItems: 'stretch' }}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACING.tiny,
    borderRadius: CONTROL_RADIUS,
    paddingHorizontal: SPACING.small,
    paddingVertical: SPACING.medium,
  },
  label: { fontWeight: '600' },
});
