import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { AppText } from './AppText.tsx';
import type { Action } from './Button.tsx';
import { Icon } from './Icon.tsx';
import { useColors } from './theme.ts';
import { CONTROL_RADIUS, SPACING } from './tokens.ts';
import { Touchable } from './Touchable.tsx';

type ChipProps = Action & {
  isSelected: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  accessibilityLabel?: string;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  style?: ViewProps['style'];
};

export function Chip({
  label,
  onPress,
  isSelected,
  role = 'button',
  accessibilityLabel,
  icon,
  trailingIcon,
  style,
}: ChipProps): ReactElement {
  const colors = useColors();
  const labelColor = isSelected ? 'background' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={[styles.chip, { backgroundColor: isSelected ? colors.text : colors.raised }, style]}
    >
      {icon && <Icon icon={icon} color={labelColor} size={18} />}
      <AppText variant="label" color={labelColor}>
        {label}
      </AppText>
      {trailingIcon && <Icon icon={trailingIcon} color={labelColor} size={16} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
    borderRadius: CONTROL_RADIUS,
    paddingHorizontal: SPACING.medium,
  },
});
