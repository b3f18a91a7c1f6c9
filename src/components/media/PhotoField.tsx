import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useResultListener } from '../../context/ScreenResultContext';
import { MAX_PHOTO_COUNT, type Photo } from '../../domain/photo';
import { usePhotoImport } from '../../hooks/photos/usePhotoImport';
import { spacing } from '../../theme/tokens';
import { FieldFrame } from '../forms/FieldFrame';
import { ErrorBanner } from '../ui/Banner';
import { ProgressBar } from '../ui/ProgressBar';
import { PhotoSourceButtons } from './PhotoSourceButtons';
import { PhotoStrip } from './PhotoStrip';

interface PhotoFieldProps {
  photos: Photo[];
  /** photo is already in the photo store. The form appends it and writes its draft at once. */
  onAdd(photo: Photo): void;
  /** The form writes its draft, which deletes the file unless a saved record holds it. */
  onRemove(photoId: string): void;
}

export function PhotoField({ photos, onAdd, onRemove }: PhotoFieldProps) {
  const { t } = useTranslation();
  const remainingCount = MAX_PHOTO_COUNT - photos.length;
  const { progress, isImporting, errors, clearErrors, startImport } =
    usePhotoImport(remainingCount, onAdd);
  const resultId = useResultListener('photo', photo => {
    clearErrors();
    onAdd(photo);
  });

  function removePhoto(photoId: string) {
    clearErrors();
    onRemove(photoId);
  }

  return (
    <FieldFrame
      name="photos"
      label={t('photos.fieldLabel', {
        photoCount: photos.length,
        limit: MAX_PHOTO_COUNT,
      })}
      hint={remainingCount > 0 ? undefined : t('photos.limitReached')}
    >
      <View style={styles.content} testID="field-photos">
        <PhotoStrip photos={photos} onRemove={removePhoto} />
        {progress && (
          <ProgressBar
            label={t('photos.importing', {
              photoNumber: progress.fileIndex + 1,
              photoCount: progress.fileCount,
            })}
            fraction={progress.fileIndex / progress.fileCount}
          />
        )}
        {errors.map((error, index) => (
          <ErrorBanner key={index} error={error} />
        ))}
        {remainingCount > 0 && (
          <PhotoSourceButtons
            resultId={resultId}
            isDisabled={isImporting}
            onPick={startImport}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.sm } });
