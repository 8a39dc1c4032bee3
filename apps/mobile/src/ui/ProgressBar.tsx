import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useColors } from './theme.ts';
import type { ColorName } from './tokens.ts';

type ProgressBarProps = {
  label: string;
  /** From 0 to 1. The bar stops at 1. */
  progress: number;
  color?: ColorName;
  height?: number;
};

export function ProgressBar({
  label,
  progress,
  color = 'accent',
  height = 8,
}: ProgressBarProps): ReactElement {
  const colors = useColors();
  const percent = Math.min(Math.max(progress, 0), 1) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={{
        height,
        borderRadius: height / 2,
        backgroundColor: colors.raised,
        overflow: 'hidden',
      }}
    >
      <View style={{ height, width: `${percent}%`, backgroundColor: colors[color] }} />
    </View>
  );
}
