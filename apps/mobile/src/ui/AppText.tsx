import type { ReactElement, Ref } from 'react';
import { StyleSheet, Text, type TextInstance, type TextProps } from 'react-native';
import { useColors } from './theme.ts';
import { DISPLAY_FONT_FAMILY, MAX_FONT_SCALE, type ColorName } from './tokens.ts';

const variantStyles = StyleSheet.create({
  statistic: {
    fontFamily: DISPLAY_FONT_FAMILY,
    fontSize: 48,
    lineHeight: 54,
    fontVariant: ['tabular-nums'],
  },
  screenTitle: { fontFamily: DISPLAY_FONT_FAMILY, fontSize: 34, lineHeight: 40 },
  cardTitle: { fontFamily: DISPLAY_FONT_FAMILY, fontSize: 26, lineHeight: 30 },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '600' },
  body: { fontSize: 17, lineHeight: 24 },
  strong: { fontSize: 17, lineHeight: 24, fontWeight: '600' },
  secondary: { fontSize: 15, lineHeight: 20 },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
});

type TextVariant = keyof typeof variantStyles;

/** Large type scales less than body text, as in both systems, so that its words still fit a line. */
const MAX_FONT_SCALE_BY_VARIANT: Partial<Record<TextVariant, number>> = {
  statistic: 1.4,
  screenTitle: 1.4,
  cardTitle: 1.5,
};

type AppTextProps = TextProps & {
  ref?: Ref<TextInstance>;
  variant?: TextVariant;
  /** Defaults to `muted` for the `secondary` and `caption` variants, and otherwise to `text`. */
  color?: ColorName;
  isCentered?: boolean;
};

export function AppText({
  variant = 'body',
  color,
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  const defaultColor = variant === 'secondary' || variant === 'caption' ? 'muted' : 'text';
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE_BY_VARIANT[variant] ?? MAX_FONT_SCALE}
      {...textProps}
      style={[
        variantStyles[variant],
        { color: colors[color ?? defaultColor], flexShrink: 1 },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
