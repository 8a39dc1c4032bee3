import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText.tsx';
import { Row } from './layout.tsx';
import type { Option } from './option.ts';
import { useColors } from './theme.ts';
import { CONTROL_RADIUS, SPACING } from './tokens.ts';
import { Touchable } from './Touchable.tsx';

type SegmentedControlProps<Value> = {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const colors = useColors();
  return (
    <Row
      gap="none"
      isWrapping
      role="tablist"
      style={{ backgroundColor: colors.raised, borderRadius: CONTROL_RADIUS }}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: colors.text }]}
          >
            <AppText variant="label" color={isSelected ? 'background' : 'text'} isCentered>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { flexGrow: 1, borderRadius: CONTROL_RADIUS, paddingHorizontal: SPACING.medium },
});
