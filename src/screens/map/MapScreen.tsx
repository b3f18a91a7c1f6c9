import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FooterButton } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { useResultSender } from '../../context/ScreenResultContext';
import type { Coordinates } from '../../domain/geo/location';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import type { RouteProps } from '../../navigation/routes';
import { loadContentBounds } from '../../repositories/mapRecordRepository';
import { createStyleHook } from '../../theme/usePalette';
import { MapContent, type MapContentHandle } from './MapContent';

export function MapScreen({ route, navigation }: RouteProps<'Map'>) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { center, target, resultId } = route.params ?? {};
  const sendCoordinates = useResultSender('coordinates');
  const contentRef = useRef<MapContentHandle>(null);
  const [size, onLayout] = useLayoutSize();
  const boundsQuery = useDatabaseQuery('mapContentBounds', loadContentBounds);

  function pickPoint(coordinates: Coordinates) {
    // A second tap during the transition must not close the form as well.
    if (resultId && navigation.isFocused()) {
      sendCoordinates(resultId, coordinates);
      navigation.goBack();
    }
  }

  return (
    <Screen
      title={t(resultId ? 'map.pickTitle' : 'map.title')}
      headerAction={
        <>
          <IconButton
            icon="shapes-outline"
            accessibilityLabel={t('map.overlays')}
            onPress={() => contentRef.current?.openSheet('overlays')}
            testID="map-overlays"
          />
          {!resultId && (
            <IconButton
              icon="navigate-outline"
              accessibilityLabel={t('map.goTo')}
              onPress={() => contentRef.current?.openSheet('goTo')}
              testID="map-go-to"
            />
          )}
        </>
      }
      footer={
        resultId && (
          <FooterButton
            label={t('map.usePoint')}
            icon="checkmark"
            onPress={() =>
              contentRef.current && pickPoint(contentRef.current.getCenter())
            }
            testID="map-use-point"
          />
        )
      }
    >
      <View onLayout={onLayout} style={styles.map} testID="map-view">
        <QueryState query={boundsQuery}>
          {contentBounds =>
            size && (
              <MapContent
                ref={contentRef}
                size={size}
                subject={{
                  center,
                  target,
                  contentBounds,
                  isPicking: Boolean(resultId),
                }}
                onPickPoint={pickPoint}
              />
            )
          }
        </QueryState>
      </View>
    </Screen>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    map: { flex: 1, overflow: 'hidden', backgroundColor: colors.secondSurface },
  }),
);
