import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import type { ImagePicker } from '../../adapters/photos';
import { useFormatContext } from '../../context/PreferencesContext';
import { useResultListener } from '../../context/ScreenResultContext';
import { useAdapters, useServices } from '../../context/ServicesContext';
import { MAX_PHOTO_COUNT, type Photo } from '../../domain/photos/photo';
import type { TaskControls } from '../../domain/tasks/task';
import { useCameraPermission } from '../../hooks/photos/useCameraPermission';
import { useIsCapturingPhoto } from '../../hooks/photos/usePhotoCapture';
import { useTaskRunner } from '../../hooks/tasks/useTaskRunner';
import { useNotices } from '../../hooks/ui/useNotices';
import {
  importPhotos,
  type ImportProgress,
} from '../../usecases/photos/importPhotos';
import { SourceButton } from '../forms/SourceButton';
import { TaskProgress } from '../tasks/TaskProgress';
import { MutedText } from '../ui/AppText';
import { ErrorBanner } from '../ui/Banner';
import { Column } from '../ui/Layout';
import { CameraPermissionBanner } from './CameraPermissionBanner';
import { PhotoStrip } from './PhotoStrip';

interface PhotoFieldProps {
  photos: Photo[];
  /** photo is already in the file store. The form appends it and writes its draft at once. */
  onAdd(photo: Photo): void;
  /** The form writes its draft, which deletes the file unless a saved record holds it. */
  onRemove(photoId: string): void;
}

export const PhotoField = memo(function PhotoFieldContent({
  photos,
  onAdd,
  onRemove,
}: PhotoFieldProps) {
  const { t } = useFormatContext();
  const navigation = useNavigation();
  const { showError } = useNotices();
  const { pickFromGallery, pickFromFiles } = useAdapters().gallery;
  const { permission: refusal, requestAccess } = useCameraPermission([
    'denied',
    'blocked',
  ]);
  const [hasUsedGallery, setHasUsedGallery] = useState(false);
  const remainingCount = MAX_PHOTO_COUNT - photos.length;
  const services = useServices();
  const importTask = useTaskRunner(
    'importPhotos',
    async (controls: TaskControls<ImportProgress>, pickImages: ImagePicker) => {
      const errors = await importPhotos(services, {
        ...controls,
        pickImages,
        maxCount: remainingCount,
        onPhoto: onAdd,
      });
      if (!controls.signal?.aborted) {
        return errors;
      }
      // The form may have closed, so its banners cannot show these.
      errors.forEach(error => showError(error));
    },
    { reloadsQueries: false },
  );
  const { progress, result: errors = [] } = importTask;
  const resultId = useResultListener('photo', photo => {
    importTask.clearOutcome();
    onAdd(photo);
  });
  const canAdd = remainingCount > 0;
  const hasLostLocation =
    hasUsedGallery && pickFromFiles && photos.some(({ lat }) => lat === null);
  // remainingCount omits a photo that is still being written, so no source opens meanwhile.
  const isCapturing = useIsCapturingPhoto();
  const buttonProps = {
    isDisabled: importTask.isRunning || isCapturing,
    style: styles.source,
  };

  function removePhoto(photoId: string) {
    importTask.clearOutcome();
    onRemove(photoId);
  }

  async function openCamera() {
    if (await requestAccess().catch(showError)) {
      Keyboard.dismiss();
      navigation.navigate('Camera', { resultId, photos });
    }
  }

  function openGallery() {
    setHasUsedGallery(true);
    importTask.start(pickFromGallery);
  }

  return (
    <Column
      role="group"
      aria-label={t('photos.fieldLabel', {
        photoCount: photos.length,
        limit: MAX_PHOTO_COUNT,
      })}
      gap="sm"
      testID="field-photos"
    >
      <PhotoStrip photos={photos} onRemove={removePhoto}>
        {canAdd && !refusal && (
          <SourceButton
            {...buttonProps}
            icon="camera-outline"
            label={t('photos.takePhoto')}
            onPress={openCamera}
            testID="photo-camera"
          />
        )}
        {canAdd && (
          <SourceButton
            {...buttonProps}
            icon="images-outline"
            label={t('photos.gallery')}
            onPress={openGallery}
            testID="photo-gallery"
          />
        )}
        {canAdd && pickFromFiles && (
          <SourceButton
            {...buttonProps}
            icon="folder-outline"
            label={t('photos.fromFiles')}
            onPress={() => importTask.start(pickFromFiles)}
            testID="photo-files"
          />
        )}
      </PhotoStrip>
      {(!canAdd || hasLostLocation) && (
        <MutedText variant="caption" testID="hint-photos">
          {t(canAdd ? 'photos.fromFilesHint' : 'photos.limitReached')}
        </MutedText>
      )}
      {isCapturing && (
        <MutedText aria-live="polite" variant="caption" testID="photo-saving">
          {t('photos.saving')}
        </MutedText>
      )}
      {progress && (
        <TaskProgress
          label={t('photos.importing', {
            photoNumber: progress.fileIndex + 1,
            photoCount: progress.fileCount,
          })}
          fraction={progress.fileIndex / progress.fileCount}
          isCancelling={importTask.isCancelling}
          onCancel={importTask.cancel}
          cancelTestID="photo-import-cancel"
        />
      )}
      {errors.map((error, index) => (
        <ErrorBanner key={index} error={error} />
      ))}
      {canAdd && refusal && (
        <CameraPermissionBanner
          isBlocked={refusal === 'blocked'}
          onRequestAccess={openCamera}
        />
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  source: { borderStyle: 'dashed' },
});
