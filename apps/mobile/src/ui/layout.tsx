import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { SPACING, type SpacingName } from './tokens.ts';

type ColumnProps = ViewProps & {
  gap?: SpacingName | 'none';
  /** Takes the remaining space of the parent. */
  isFlexible?: boolean;
};

export function Column({
  gap = 'medium',
  isFlexible,
  style,
  ...viewProps
}: ColumnProps): ReactElement {
  return (
    <View
      {...viewProps}
      style={[gap !== 'none' && { gap: SPACING[gap] }, isFlexible && { flex: 1 }, style]}
    />
  );
}

export function Row({
  isWrapping,
  style,
  ...columnProps
}: ColumnProps & { isWrapping?: boolean }): ReactElement {
  return (
    <Column
      {...columnProps}
      style={[
        { flexDirection: 'row', alignItems: 'center' },
        isWrapping && { flexWrap: 'wrap' },
        style,
      ]}
    />
  );
}
