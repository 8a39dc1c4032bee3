import { Canvas, RoundedRect } from '@shopify/react-native-skia';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useColors } from '../../ui/theme.ts';
import type { Shape, Size } from './chartGeometry.ts';

const CORNER_RADIUS = 4;

type ChartCanvasProps = {
  layOutShapes: (size: Size) => Shape[];
  /** Must give the canvas its height. */
  style: ViewProps['style'];
};

/** Draws shapes only. The caller supplies the labels and the text equivalent. */
export function ChartCanvas({ layOutShapes, style }: ChartCanvasProps): ReactElement {
  const colors = useColors();
  const [size, setSize] = useState<Size | null>(null);
  const shapes = size ? layOutShapes(size) : [];
  return (
    // Skia's Canvas does not support `onLayout`.
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={[styles.frame, style]}
    >
      <Canvas style={StyleSheet.absoluteFill}>
        {shapes.map(({ color, isOutlined, ...rectangle }, shapeIndex) => (
          <RoundedRect
            key={shapeIndex}
            {...rectangle}
            r={CORNER_RADIUS}
            color={colors[color]}
            style={isOutlined ? 'stroke' : 'fill'}
            strokeWidth={1}
          />
        ))}
      </Canvas>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { pointerEvents: 'none' },
});
