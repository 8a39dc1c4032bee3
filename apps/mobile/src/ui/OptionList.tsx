import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText.tsx';
import { Icon } from './Icon.tsx';
import { Column } from './layout.tsx';
import type { Option } from './option.ts';
import { useColors } from './theme.ts';
import { CONTROL_HEIGHT, CONTROL_RADIUS, SPACING } from './tokens.ts';
import { Touchable } from './Touchable.tsx';

const ICONS_BY_ROLE = {
  radio: { checked: CircleCheck, unchecked: Circle },
  checkbox: { checked: SquareCheck, unchecked: Square },
};

type OptionRowProps = {
  option: Option<unknown>;
  role: 'radio' | 'checkbox';
  isChecked: boolean;
  onPress: () => void;
};

function OptionRow({ option, role, isChecked, onPress }: OptionRowProps): ReactElement {
  const colors = useColors();
  const icons = ICONS_BY_ROLE[role];
  return (
    <Touchable
      role={role}
      aria-label={option.label}
      accessibilityHint={option.description}
      aria-checked={isChecked}
      onPress={onPress}
      style={[
        styles.row,
        {
          backgroundColor: colors.surface,
          borderColor: isChecked ? colors.accent : colors.surface,
        },
      ]}
    >
      <Column gap="none" isFlexible>
        <AppText variant="strong">{option.label}</AppText>
        {option.description !== undefined && (
          <AppText variant="secondary">{option.description}</AppText>
        )}
      </Column>
      <Icon
        icon={isChecked ? icons.checked : icons.unchecked}
        color={isChecked ? 'accent' : 'border'}
      />
    </Touchable>
  );
}

type ListProps<Value, Selection> = {
  label: string;
  options: readonly Option<Value>[];
  onChange: (selection: Selection) => void;
};

export function RadioList<Value>({
  label,
  options,
  value,
  onChange,
}: ListProps<Value, Value> & { value: Value | null }): ReactElement {
  return (
    <Column gap="small" role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <OptionRow
          key={option.label}
          option={option}
          role="radio"
          isChecked={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Column>
  );
}

export function CheckboxList<Value>({
  label,
  options,
  values,
  onChange,
}: ListProps<Value, Value[]> & { values: readonly Value[] }): ReactElement {
  const toggleValue = (value: Value): void =>
    onChange(
      values.includes(value) ? values.filter((other) => other !== value) : [...values, value],
    );
  return (
    <Column gap="small" role="group" aria-label={label}>
      {options.map((option) => (
        <OptionRow
          key={option.label}
          option={option}
          role="checkbox"
          isChecked={values.includes(option.value)}
          onPress={() => toggleValue(option.value)}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    borderWidth: 2,
    borderRadius: CONTROL_RADIUS,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.medium,
  },
});
