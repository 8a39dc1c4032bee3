import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useColors } from './theme.ts';
import { SPACING } from './tokens.ts';

export function LoadingState(): ReactElement {
  return (
    <ActivityIndicator
      aria-label="Loading"
      size="large"
      color={useColors().muted}
      style={{ padding: SPACING.section }}
    />
  );
}
