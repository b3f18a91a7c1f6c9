import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useContext, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { createLabelMarker } from '../../components/map/createLabelMarker';
import { GroupLayers } from '../../components/map/GroupLayers';
import { MapPreview } from '../../components/map/MapPreview';
import { useRouteLineGroups } from '../../components/patrol/useRouteGroups';
import { Heading, MutedText } from '../../components/ui/AppText';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { WrapRow } from '../../components/ui/Chip';
import { ValueRow } from '../../components/ui/ValueRow';
import { useFormatContext } from '../../context/PreferencesContext';
import { useServices } from '../../context/ServicesContext';
import type { Viewport } from '../../domain/map/viewport';
import {
  formatTrackKm,
  isDistanceCorrected,
  listTrackWarnings,
} from '../../domain/patrol/describeTrack';
import { createRoute, fitRouteCamera } from '../../domain/patrol/routeLines';
import type { StoredTrack } from '../../domain/patrol/storedTrack';
import { decodeOutline } from '../../domain/patrol/trackOutline';
import type { Size } from '../../domain/pixels';
import type { FieldRecord } from '../../domain/records/record';
import { useRoutes } from '../../hooks/patrol/useRoutes';
import { useNotices } from '../../hooks/ui/useNotices';
import {
  TRACK_FORMATS,
  type TrackFormat,
} from '../../services/patrol/encodeTrack';
import { MAP_COLORS } from '../../theme/mapColors';
import { PaletteNameContext } from '../../theme/usePalette';
import { shareTrack } from '../../usecases/patrol/shareTrack';

const MAP_HEIGHT = 240;

interface RouteCardProps {
  entry: FieldRecord<'tourDiary'>;
  track: StoredTrack;
}

function RouteLayer({
  entry,
  track,
  viewport,
}: RouteCardProps & { viewport: Viewport }) {
  const colors = MAP_COLORS[useContext(PaletteNameContext)];
  const routes = useRoutes(
    useMemo(() => [track], [track]),
    viewport,
  );
  const groups = useRouteLineGroups('route', routes, viewport, colors);
  const markers = (routes[0]?.segments[0] ?? [])
    .slice(0, 1)
    .map(coordinates =>
      createLabelMarker(
        { hasDot: true, coordinates, name: entry.startTime },
        colors.route.strokeColor,
      ),
    );
  return (
    <GroupLayers
      groups={[...groups, { key: 'start', markers }]}
      viewport={viewport}
    />
  );
}

/** A diary entry's route on Detail: its map, what GPS measured, and its files. */
export function RouteCard({ entry, track }: RouteCardProps) {
  const context = useFormatContext();
  const { t } = context;
  const navigation = useNavigation();
  const services = useServices();
  const { showError } = useNotices();
  const outline = useMemo(
    () => createRoute(decodeOutline(track.outline), track.isMocked),
    [track.outline, track.isMocked],
  );
  const getCamera = useCallback(
    (size: Size) => fitRouteCamera([outline], size),
    [outline],
  );
  const shareAction = useMutation({
    mutationFn: (format: TrackFormat) =>
      shareTrack(services, { entry, format, context }),
    onError: showError,
  });
  const warnings = listTrackWarnings(track, t);
  const isCorrected = isDistanceCorrected({ ...entry, track });
  return (
    <Card testID="route-card">
      <Heading>{t('patrol.route')}</Heading>
      {outline.segments.length > 0 && (
        <MapPreview
          height={MAP_HEIGHT}
          getCamera={getCamera}
          onPress={() =>
            navigation.navigate('Map', { bounds: outline.bounds, track })
          }
          testID="route-map"
        >
          {viewport => (
            <RouteLayer entry={entry} track={track} viewport={viewport} />
          )}
        </MapPreview>
      )}
      {outline.segments.length > 1 && (
        <MutedText variant="caption">{t('patrol.dashedLine')}</MutedText>
      )}
      <ValueRow
        label={t('patrol.measured')}
        text={formatTrackKm(track.distanceM, t)}
        testID="route-distance"
      />
      {isCorrected && (
        <ValueRow
          label={t('patrol.entered')}
          text={`${entry.distanceKm} ${t('units.km')}`}
          testID="route-corrected-distance"
        />
      )}
      {warnings.length > 0 && (
        <Banner
          tone="warning"
          message={warnings.join(' ')}
          testID="route-warnings"
        />
      )}
      <WrapRow>
        {(Object.keys(TRACK_FORMATS) as TrackFormat[]).map(format => (
          <Button
            key={format}
            label={t('patrol.share', { fileType: format.toUpperCase() })}
            icon="share-social-outline"
            variant="secondary"
            isDisabled={shareAction.isPending}
            onPress={() => shareAction.mutate(format)}
            style={styles.button}
            testID={`route-share-${format}`}
          />
        ))}
      </WrapRow>
    </Card>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
