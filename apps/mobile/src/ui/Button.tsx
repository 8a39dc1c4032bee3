import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type ViewProps } from 'react-native';
import { AppText } from './AppText.tsx';
import { Icon } from './Icon.tsx';
import { useColors } from './theme.ts';
import { CONTROL_HEIGHT, CONTROL_RADIUS, SPACING, type ColorName } from './tokens.ts';
import { Touchable } from './Touchable.tsx';

type ButtonVariant = 'filled' | 'tonal' | 'danger' | 'text';

const COLORS_BY_VARIANT: Record<ButtonVariant, { label: ColorName; background?: ColorName }> = {
  filled: { label: 'onAccent', background: 'accent' },
  tonal: { label: 'text', background: 'raised' },
  danger: { label: 'danger', background: 'raised' },
  text: { label: 'accent' },
};

export type Action = { label: string; onPress: () => void };

type ButtonProps = Action & {
  /** A screen has at most one `filled` button. */
  variant?: ButtonVariant;
  icon?: LucideIcon;
  /** Replaces `label` for screen readers, when `label` needs its context. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: ViewProps['style'];
};

export function Button({
  label,
  onPress,
  variant = 'tonal',
  icon,
  accessibilityLabel,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { label: labelColor, background } = COLORS_BY_VARIANT[variant];
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      aria-label={accessibilityLabel ?? label}
      style={[
        styles.button,
        background && [styles.solid, { backgroundColor: colors[background] }],
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[labelColor]} />}
      {icon && !isBusy && <Icon icon={icon} color={labelColor} size={20} />}
      <AppText variant="strong" color={labelColor} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  solid: {
    minHeight: CONTROL_HEIGHT,
    borderRadius: CONTROL_RADIUS,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.small,
  },
});
