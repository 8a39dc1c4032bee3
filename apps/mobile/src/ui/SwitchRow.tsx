import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { ListRow } from './ListRow.tsx';
import { useColors } from './theme.ts';
import { COLORS_BY_SCHEME } from './tokens.ts';

type SwitchRowProps = {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
};

export function SwitchRow({ label, description, value, onChange }: SwitchRowProps): ReactElement {
  const colors = useColors();
  return (
    <ListRow
      title={label}
      subtitle={description}
      trailing={
        <Switch
          aria-label={label}
          value={value}
          onValueChange={onChange}
          trackColor={{ false: colors.border, true: colors.accent }}
          thumbColor={COLORS_BY_SCHEME.light.surface}
        />
      }
    />
  );
}
