import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner, ErrorBanner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { useAdapters } from '../../context/ServicesContext';
import type { Photo } from '../../domain/photo';
import { useCameraSession } from '../../hooks/photos/useCameraSession';
import { usePhotoCapture } from '../../hooks/photos/usePhotoCapture';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { mediaColors } from '../../theme/mediaTokens';
import { CameraBar } from './CameraBar';
import { CameraOverlay } from './CameraOverlay';

interface ViewfinderProps {
  onPhoto(photo: Photo): void;
  onRestart(): void;
}

/** The preview lies above the bar, not under it, so the photo holds exactly what was visible. */
export function Viewfinder({ onPhoto, onRestart }: ViewfinderProps) {
  const { t } = useTranslation();
  const CameraPreview = useAdapters().camera.getPreviewComponent();
  const [previewSize, handleLayout] = useLayoutSize();
  const { top } = useSafeAreaInsets();
  const session = useCameraSession();
  const { takePhoto, isCapturing, error } = usePhotoCapture(onPhoto);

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
      <View
        onLayout={handleLayout}
        style={styles.preview}
        testID="camera-preview"
      >
        <CameraPreview {...session.previewProps} />
        {previewSize && (
          <CameraOverlay
            previewSize={previewSize}
            rotationDegrees={session.rotationDegrees}
            errorBanner={renderError()}
          />
        )}
      </View>
      <CameraBar
        session={session}
        isCapturing={isCapturing}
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
  preview: { flex: 1, overflow: 'hidden' },
});
