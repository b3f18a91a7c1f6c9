import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { FooterButton } from '../../components/ui/Button';
import type { MapCamera } from '../../domain/map/viewport';
import { useStore, type Store } from '../../hooks/ui/useStore';
import { sizes } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';

/** Four arms and a centre dot, short enough to leave the head of a pin readable. */
const CROSSHAIR_PATH = 'M24 11v7M24 30v7M11 24h7M30 24h7M24 24h0.01';

export function Crosshair() {
  const colors = usePalette();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      <Svg
        width={sizes.iconLarge}
        height={sizes.iconLarge}
        viewBox="0 0 48 48"
        testID="map-crosshair"
      >
        <Path
          d={CROSSHAIR_PATH}
          stroke={colors.background}
          strokeWidth={6}
          strokeLinecap="round"
        />
        <Path
          d={CROSSHAIR_PATH}
          stroke={colors.text}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

/** Holds the map's live camera, or null until the map has appeared. */
export type CameraHandle = Store<Store<MapCamera> | null>;

interface CrosshairButtonProps extends Omit<
  ComponentProps<typeof FooterButton>,
  'onPress'
> {
  cameraHandle: CameraHandle;
  onPress(camera: MapCamera): void;
}

/** A footer button that takes the point under the crosshair. */
export function CrosshairButton({
  cameraHandle,
  onPress,
  ...buttonProps
}: CrosshairButtonProps) {
  const liveCamera = useStore(cameraHandle, camera => camera);
  return (
    <FooterButton
      {...buttonProps}
      isDisabled={!liveCamera}
      onPress={() => liveCamera && onPress(liveCamera.getValue())}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
