import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';
import { AppText } from './AppText.tsx';
import { Column, Row } from './layout.tsx';
import { useColors } from './theme.ts';
import { COLORS_BY_SCHEME } from './tokens.ts';
import { Touchable } from './Touchable.tsx';

type SwitchRowProps = {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
};

/** The whole row is the control. */
export function SwitchRow({ label, description, value, onChange }: SwitchRowProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={description}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <Row>
        <Column gap="none" isFlexible>
          <AppText variant="strong">{label}</AppText>
          {description !== undefined && <AppText variant="secondary">{description}</AppText>}
        </Column>
        <View aria-hidden style={{ pointerEvents: 'none' }}>
          <Switch
            value={value}
            trackColor={{ false: colors.border, true: colors.accent }}
            thumbColor={COLORS_BY_SCHEME.light.surface}
          />
        </View>
      </Row>
    </Touchable>
  );
}
