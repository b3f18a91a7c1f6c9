import { Fragment, memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePreferences } from '../../context/PreferencesContext';
import { createGraticule } from '../../domain/map/graticule';
import {
  createProjection,
  expandViewport,
  type Viewport,
} from '../../domain/map/viewport';
import { sizes, spacing } from '../../theme/tokens';
import { createStyleHook } from '../../theme/usePalette';
import { MapText } from './MapSymbols';

const LINE_OPACITY = 0.3;
/** Keeps a parallel's label above the meridians' labels and the scale bar. */
const BOTTOM_CLEARANCE = 2 * spacing.xxl;

interface GridLayerProps {
  viewport: Viewport;
  /** The size of the parent, as a multiple of viewport. Defaults to that of expandViewport. */
  layerScale?: number;
}

/** Fills its parent with parallels and meridians, labelled at the left and bottom of viewport. */
export const GridLayer = memo(function GridLayerContent({
  viewport,
  layerScale,
}: GridLayerProps) {
  const styles = useStyles();
  const layerViewport = expandViewport(viewport, layerScale);
  const { toPoint } = createProjection(layerViewport);
  const { parallels, meridians } = createGraticule(
    layerViewport,
    usePreferences().coordinateFormat,
  );
  const left = (layerViewport.width - viewport.width) / 2 + spacing.xs;
  const bottom = (layerViewport.height - viewport.height) / 2;
  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.layer]}
      testID="map-grid"
    >
      {parallels.map(({ degrees, label }) => {
        const top = toPoint({ lat: degrees, lng: 0 }).y;
        const isLabelInBounds =
          top >= bottom &&
          top < layerViewport.height - bottom - BOTTOM_CLEARANCE;
        return (
          <Fragment key={label}>
            <View style={[styles.line, styles.parallel, { top }]} />
            {isLabelInBounds && (
              <MapText
                color="secondaryText"
                style={[styles.label, { top, left }]}
              >
                {label}
              </MapText>
            )}
          </Fragment>
        );
      })}
      {meridians.map(({ degrees, label }) => {
        const { x } = toPoint({ lat: 0, lng: degrees });
        return (
          <Fragment key={label}>
            <View style={[styles.line, styles.meridian, { left: x }]} />
            {x + spacing.xs >= left && (
              <MapText
                color="secondaryText"
                style={[styles.label, { left: x + spacing.xs, bottom }]}
              >
                {label}
              </MapText>
            )}
          </Fragment>
        );
      })}
    </View>
  );
});

const useStyles = createStyleHook(colors => ({
  layer: { pointerEvents: 'none' },
  line: {
    position: 'absolute',
    opacity: LINE_OPACITY,
    backgroundColor: colors.inputBorder,
  },
  parallel: { width: '100%', height: sizes.border },
  meridian: { width: sizes.border, height: '100%' },
  label: { position: 'absolute' },
}));
