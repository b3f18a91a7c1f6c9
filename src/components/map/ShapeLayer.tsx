import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { MapShapes } from '../../adapters/map';
import { createShapePaths } from '../../domain/map/shapePaths';
import type { Viewport } from '../../domain/map/viewport';

interface ShapeLayerProps {
  shapes: MapShapes | undefined;
  viewport: Viewport;
  name: string;
}

export const ShapeLayer = memo(function ShapeLayerContent({
  shapes,
  viewport,
  name,
}: ShapeLayerProps) {
  const paths =
    shapes && createShapePaths(shapes, viewport, shapes.strokeWidth);
  if (!paths) {
    return null;
  }
  // Android draws an Svg into a bitmap of its size, so it covers only the shapes.
  const { left, top, width, height } = paths.frame;
  return (
    <View
      aria-hidden
      style={[styles.layer, paths.frame]}
      testID={`map-shapes-${name}`}
    >
      <Svg
        width={width}
        height={height}
        viewBox={`${left} ${top} ${width} ${height}`}
      >
        <Path d={paths.fillPath} fill={shapes.fillColor} />
        <Path
          d={paths.strokePath}
          fill="none"
          stroke={shapes.strokeColor}
          strokeWidth={shapes.strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', pointerEvents: 'none' },
});
