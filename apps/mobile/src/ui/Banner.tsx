import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText.tsx';
import { Button, type Action } from './Button.tsx';
import { Icon } from './Icon.tsx';
import { Row } from './layout.tsx';
import { useColors } from './theme.ts';
import { CONTROL_RADIUS, SPACING, type ColorName } from './tokens.ts';

type BannerProps = { message: string; icon?: LucideIcon; color?: ColorName; action?: Action };

export function Banner({
  message,
  icon = Info,
  color = 'info',
  action,
}: BannerProps): ReactElement {
  return (
    <Row gap="none" isWrapping style={[styles.banner, { backgroundColor: useColors().raised }]}>
      <Row style={styles.message}>
        <Icon icon={icon} color={color} size={20} />
        <AppText variant="secondary" color="text">
          {message}
        </AppText>
      </Row>
      {action && <Button variant="text" {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    borderRadius: CONTROL_RADIUS,
    paddingHorizontal: SPACING.gutter,
    columnGap: SPACING.medium,
    justifyContent: 'flex-end',
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 180, paddingVertical: SPACING.medium },
});
