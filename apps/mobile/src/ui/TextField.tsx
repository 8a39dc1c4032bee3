import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { AppText } from './AppText.tsx';
import { ErrorText } from './ErrorText.tsx';
import { Column, Row } from './layout.tsx';
import { useColors } from './theme.ts';
import { CONTROL_HEIGHT, CONTROL_RADIUS, MAX_FONT_SCALE, SPACING } from './tokens.ts';

export type TextFieldProps = Omit<
  TextInputProps,
  'style' | 'onFocus' | 'onBlur' | 'value' | 'onChangeText'
> & {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Keeps `label` for screen readers only, when the surroundings already name the field. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  /** A unit, such as "kg". */
  suffix?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
};

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  suffix,
  leading,
  trailing,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  // The light accent is too close to the danger color to mark the focus.
  const validBorderColor = isFocused ? colors.text : colors.border;
  return (
    <Column gap="small">
      {!isLabelHidden && <AppText variant="label">{label}</AppText>}
      <Row
        gap="none"
        style={[
          styles.frame,
          {
            backgroundColor: colors.surface,
            borderColor: error ? colors.danger : validBorderColor,
          },
        ]}
      >
        {leading}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint ?? suffix}
          placeholderTextColor={colors.muted}
          selectionColor={colors.accent}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...inputProps}
          style={[
            styles.input,
            inputProps.multiline && styles.multilineInput,
            { color: colors.text },
          ]}
        />
        {suffix !== undefined && (
          <AppText variant="secondary" style={styles.suffix}>
            {suffix}
          </AppText>
        )}
        {trailing}
      </Row>
      {hint !== undefined && !error && <AppText variant="caption">{hint}</AppText>}
      <ErrorText message={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: CONTROL_HEIGHT, borderWidth: 1, borderRadius: CONTROL_RADIUS },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    fontSize: 17,
    padding: SPACING.medium,
  },
  multilineInput: { minHeight: 88, maxHeight: 160, textAlignVertical: 'top' },
  suffix: { paddingRight: SPACING.medium, flexShrink: 0 },
});
