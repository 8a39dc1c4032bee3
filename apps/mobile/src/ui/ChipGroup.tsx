import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText.tsx';
import { Chip } from './Chip.tsx';
import { Column } from './layout.tsx';
import type { Option } from './option.ts';
import { SPACING } from './tokens.ts';

type ChipGroupProps<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** Lays the chips out in a grid. By default each is as wide as its label. */
  columnCount?: number;
};

/** A choice of one among short options. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  columnCount,
}: ChipGroupProps<Value>): ReactElement {
  return (
    <Column gap="small">
      <AppText variant="label">{label}</AppText>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {options.map((option) => (
          <View
            key={option.label}
            style={[styles.cell, columnCount !== undefined && { width: `${100 / columnCount}%` }]}
          >
            <Chip
              role="radio"
              label={option.label}
              isSelected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          </View>
        ))}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.tiny },
  cell: { padding: SPACING.tiny, maxWidth: '100%' },
});
