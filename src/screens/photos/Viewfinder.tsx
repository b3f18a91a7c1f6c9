import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner, ErrorBanner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { useFormatContext } from '../../context/PreferencesContext';
import { useAdapters } from '../../context/ServicesContext';
import { rotateSize } from '../../domain/photos/imageSize';
import { MAX_PHOTO_COUNT, type Photo } from '../../domain/photos/photo';
import type { Size } from '../../domain/pixels';
import { useCameraSession } from '../../hooks/photos/useCameraSession';
import { usePhotoCapture } from '../../hooks/photos/usePhotoCapture';
import { useLayoutSize } from '../../hooks/ui/useLayoutSize';
import { mediaColors, sizes, spacing } from '../../theme/tokens';
import { CameraBar } from './CameraBar';
import { CameraWarning } from './CameraWarning';
import { CaptionButton, type CaptionProps } from './CaptionButton';
import { LiveStamp } from './LiveStamp';
import { ShotBar } from './ShotBar';

interface UprightLayerProps {
  parentSize: Size;
  rotationDegrees: number;
}

/** Covers its parent, turned so that children are upright as the phone is held. */
function UprightLayer({
  parentSize,
  rotationDegrees,
  children,
}: PropsWithChildren<UprightLayerProps>) {
  const size = rotateSize(parentSize, rotationDegrees);
  const placement = {
    ...size,
    left: (parentSize.width - size.width) / 2,
    top: (parentSize.height - size.height) / 2,
    transform: [{ rotate: `${rotationDegrees}deg` }],
  };
  return <View style={[styles.uprightLayer, placement]}>{children}</View>;
}

interface ViewfinderProps extends CaptionProps {
  photos: Photo[];
  storePhoto(photo: Photo): Promise<void>;
  onDone(): void;
  onRestart(): void;
}

/** Only the stamp lies on the preview, so the photo holds exactly what was visible. */
export function Viewfinder({
  photos,
  storePhoto,
  caption,
  onCaptionChange,
  onDone,
  onRestart,
}: ViewfinderProps) {
  const { t } = useFormatContext();
  const navigation = useNavigation();
  const CameraPreview = useAdapters().camera.getPreviewComponent();
  const [previewSize, handleLayout] = useLayoutSize();
  const { top } = useSafeAreaInsets();
  const session = useCameraSession();
  const { takePhoto, isCapturing, error } = usePhotoCapture(
    caption,
    storePhoto,
  );

  function renderError() {
    if (session.status === 'failed') {
      return (
        <Banner
          tone="error"
          message={t('photos.cameraFailed')}
          testID="camera-error"
        >
          <Button
            variant="secondary"
            label={t('common.retry')}
            onPress={onRestart}
            testID="camera-retry"
          />
        </Banner>
      );
    }
    return error && <ErrorBanner error={error} />;
  }

  return (
    <View style={[styles.screen, { paddingTop: top }]} testID="camera">
      <View style={styles.header}>
        <IconButton
          icon="close"
          accessibilityLabel={t('common.close')}
          onPress={() => navigation.goBack()}
          testID="header-back"
        />
        <CameraWarning />
        <CaptionButton caption={caption} onCaptionChange={onCaptionChange} />
      </View>
      {renderError()}
      <View
        onLayout={handleLayout}
        style={styles.preview}
        testID="camera-preview"
      >
        <CameraPreview {...session.previewProps} />
        {previewSize && (
          <UprightLayer
            parentSize={previewSize}
            rotationDegrees={session.rotationDegrees}
          >
            <LiveStamp caption={caption} previewSize={previewSize} />
          </UprightLayer>
        )}
      </View>
      <ShotBar photos={photos} isCapturing={isCapturing} onDone={onDone} />
      <CameraBar
        session={session}
        isCapturing={isCapturing}
        canCapture={Boolean(previewSize) && photos.length < MAX_PHOTO_COUNT}
        onShutterPress={() =>
          previewSize &&
          takePhoto(path => session.captureFrame(path, previewSize))
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: mediaColors.backdrop },
  // Holds a warning of two lines at 1.5x text, so that the preview keeps its size when one appears.
  header: {
    minHeight: sizes.footerButton + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  preview: { flex: 1, overflow: 'hidden' },
  uprightLayer: {
    position: 'absolute',
    justifyContent: 'flex-end',
    pointerEvents: 'none',
  },
});
