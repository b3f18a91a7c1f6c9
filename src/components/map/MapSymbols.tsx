import type { ComponentProps } from 'react';
import { View } from 'react-native';
import type { MapMarker } from '../../adapters/map';
import type { Coordinates } from '../../domain/location/location';
import { sizes } from '../../theme/tokens';
import { createStyleHook } from '../../theme/usePalette';
import { AppText } from '../ui/AppText';

/** Text drawn on the map. It keeps its size, because marker and grid spacing are fixed in pixels. */
export function MapText(props: ComponentProps<typeof AppText>) {
  return (
    <AppText
      variant="caption"
      allowFontScaling={false}
      numberOfLines={1}
      {...props}
    />
  );
}

interface MapDotProps {
  size: number;
  color: string;
  testID: string;
}

export function MapDot({ size, color, testID }: MapDotProps) {
  return (
    <View
      style={[
        useStyles().dot,
        {
          width: size,
          height: size,
          borderRadius: size / 2,
          backgroundColor: color,
        },
      ]}
      testID={testID}
    />
  );
}

export function createDotMarker(
  key: string,
  coordinates: Coordinates,
  dot: MapDotProps,
): MapMarker {
  const size = { width: dot.size, height: dot.size };
  return { key, coordinates, view: <MapDot {...dot} />, size, anchorY: 0.5 };
}

const useStyles = createStyleHook(colors => ({
  dot: { borderWidth: 2 * sizes.border, borderColor: colors.background },
}));
