import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useColors } from './theme.ts';
import { SPACING } from './tokens.ts';

export function LoadingState(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={{ padding: SPACING.section }}>
      <ActivityIndicator aria-hidden size="large" color={useColors().muted} />
    </View>
  );
}
