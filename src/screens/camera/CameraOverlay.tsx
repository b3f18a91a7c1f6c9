import { useNavigation } from '@react-navigation/native';
import { useEffect, useReducer, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GpsBanner } from '../../components/location/GpsBanner';
import { OverlayButton } from '../../components/media/OverlayButton';
import { Banner } from '../../components/ui/Banner';
import { isPoorAccuracy } from '../../domain/geo/location';
import type { Size } from '../../domain/images/imageSize';
import { useStampFactory } from '../../hooks/photos/useStampFactory';
import { useGps } from '../../hooks/useGps';
import { spacing } from '../../theme/tokens';
import { LiveStamp } from './LiveStamp';
import { UprightLayer } from './UprightLayer';

const CLOCK_INTERVAL_MS = 1000;

interface CameraOverlayProps {
  previewSize: Size;
  rotationDegrees: number;
  /** Takes the place of the GPS notices. */
  errorBanner: ReactNode;
}

/** The live stamp, the close button and the notices over the preview. */
export function CameraOverlay({
  previewSize,
  rotationDegrees,
  errorBanner,
}: CameraOverlayProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, fix } = useGps();
  const createCurrentStamp = useStampFactory();
  const stamp = createCurrentStamp();
  const [, advanceClock] = useReducer((tickCount: number) => tickCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(advanceClock, CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  const warnings = [
    fix?.isMocked && t('location.mockWarning'),
    status === 'fixed' &&
      isPoorAccuracy(fix?.accuracyM ?? null) &&
      t('photos.poorAccuracy'),
    stamp.usesGpsTime && t('photos.wrongClock'),
  ].filter(Boolean);

  return (
    <UprightLayer parentSize={previewSize} rotationDegrees={rotationDegrees}>
      <View style={styles.topRow}>
        <OverlayButton
          icon="close"
          accessibilityLabel={t('common.close')}
          onPress={() => navigation.goBack()}
          style={styles.closeButton}
          testID="header-back"
        />
        <ScrollView contentContainerStyle={styles.notices}>
          {errorBanner ?? (
            <>
              <GpsBanner status={status} />
              {warnings.length > 0 && (
                <Banner
                  tone="warning"
                  message={warnings.join(' ')}
                  testID="camera-warning"
                />
              )}
            </>
          )}
        </ScrollView>
      </View>
      <LiveStamp text={stamp.text} previewSize={previewSize} />
    </UprightLayer>
  );
}

const styles = StyleSheet.create({
  topRow: {
    flexDirection: 'row',
    flexShrink: 1,
    gap: spacing.xs,
    padding: spacing.sm,
    paddingLeft: spacing.xs,
    pointerEvents: 'box-none',
  },
  closeButton: { alignSelf: 'flex-start' },
  notices: { gap: spacing.sm },
});
