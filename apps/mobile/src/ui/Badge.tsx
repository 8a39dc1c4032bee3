import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText.tsx';
import { Icon } from './Icon.tsx';
import { Row } from './layout.tsx';
import { useColors } from './theme.ts';
import { SPACING, type ColorName } from './tokens.ts';

export function Badge({
  label,
  icon,
  color = 'muted',
}: {
  label: string;
  icon?: LucideIcon;
  color?: ColorName;
}): ReactElement {
  return (
    <Row gap="tiny" style={[styles.badge, { backgroundColor: useColors().raised }]}>
      {icon && <Icon icon={icon} color={color} size={14} />}
      <AppText variant="caption" color={color} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    borderRadius: SPACING.small,
    paddingHorizontal: SPACING.small,
    paddingVertical: SPACING.tiny,
  },
  label: { fontWeight: '600' },
});
