import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText.tsx';
import { Icon } from './Icon.tsx';
import { Column, Row } from './layout.tsx';
import { MIN_TOUCH_SIZE, SPACING, type ColorName } from './tokens.ts';
import { Touchable } from './Touchable.tsx';

type ListRowProps = {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  leading?: ReactNode;
  /** Sits outside the pressable area, so it can be a control. It replaces the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
};

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <Column gap="none" isFlexible>
        <AppText variant="strong" color={titleColor}>
          {title}
        </AppText>
        {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
      </Column>
      {onPress && !trailing && <Icon icon={ChevronRight} color="muted" size={20} />}
    </>
  );
  return (
    <Row gap="small">
      {onPress ? (
        <Touchable onPress={() => onPress()} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
  },
});
