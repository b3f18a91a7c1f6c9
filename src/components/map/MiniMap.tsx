import { useNavigation } from '@react-navigation/native';
import { useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Location } from '../../domain/geo/location';
import type { Viewport } from '../../domain/map/viewport';
import type { RecordType } from '../../domain/records/record';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { MAP_COLORS } from '../../theme/mapColors';
import { RECORD_ICONS } from '../../theme/recordIcons';
import { radius, sizes, spacing } from '../../theme/tokens';
import { createStyleHook, PaletteNameContext } from '../../theme/usePalette';
import { Button } from '../ui/Button';
import { Touchable } from '../ui/Touchable';
import { GridLayer } from './GridLayer';
import { MapPin, PIN_LAYOUT } from './MapPin';
import { MarkerLayer } from './MarkerLayer';
import { ScaleBar } from './ScaleBar';
import { ShapeLayer } from './ShapeLayer';
import { useOverlayGroup } from './useOverlayGroup';

const MAP_HEIGHT = 168;
const MINI_MAP_ZOOM = 15;
/** Indexing a larger overlay would delay Detail; the Map screen draws it. */
const OVERLAY_LIMITS = { maxVertexCount: 20_000, maxMarkerCount: 6 };

function MiniMapLayers({
  viewport,
  recordType,
}: {
  viewport: Viewport;
  recordType: RecordType;
}) {
  const colors = MAP_COLORS[useContext(PaletteNameContext)];
  const overlayGroup = useOverlayGroup(
    viewport,
    colors.overlay,
    OVERLAY_LIMITS,
  );
  const pin = {
    ...PIN_LAYOUT,
    key: recordType,
    coordinates: viewport.center,
    view: <MapPin icon={RECORD_ICONS[recordType]} color={recordType} />,
  };
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <GridLayer viewport={viewport} layerScale={1} />
      <ShapeLayer
        name={overlayGroup.key}
        shapes={overlayGroup.shapes}
        viewport={viewport}
      />
      <MarkerLayer
        markers={[...overlayGroup.markers, pin]}
        viewport={viewport}
      />
      <ScaleBar camera={viewport} style={useStyles().scaleBar} />
    </View>
  );
}

/** An offline map of one location that opens the Map screen, with a "Go to" button. */
export function MiniMap({
  location: { lat, lng },
  recordType,
}: {
  location: Location;
  recordType: RecordType;
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [size, onLayout] = useLayoutSize();
  const viewport = useMemo(
    () => size && { ...size, center: { lat, lng }, zoom: MINI_MAP_ZOOM },
    [size, lat, lng],
  );
  return (
    <>
      <Touchable
        accessibilityLabel={t('map.openMap')}
        onLayout={onLayout}
        onPress={() => navigation.navigate('Map', { center: { lat, lng } })}
        style={styles.frame}
        testID="mini-map"
      >
        {viewport && (
          <MiniMapLayers viewport={viewport} recordType={recordType} />
        )}
      </Touchable>
      <Button
        label={t('map.goToThisPoint')}
        icon="navigate-outline"
        variant="secondary"
        onPress={() => navigation.navigate('Map', { target: { lat, lng } })}
        testID="record-go-to"
      />
    </>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    frame: {
      height: MAP_HEIGHT,
      overflow: 'hidden',
      borderRadius: radius.tile,
      borderWidth: sizes.border,
      borderColor: colors.cardBorder,
      backgroundColor: colors.secondSurface,
    },
    scaleBar: { top: spacing.sm, right: spacing.sm },
  }),
);
