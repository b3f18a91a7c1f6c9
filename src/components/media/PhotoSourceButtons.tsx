import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import type { ImagePicker } from '../../adapters/photos';
import { useAdapters } from '../../context/ServicesContext';
import { useCameraPermission } from '../../hooks/photos/useCameraPermission';
import { useNotices } from '../../hooks/useNotices';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { WrapRow } from '../ui/Chip';
import { CameraPermissionBanner } from './CameraPermissionBanner';

interface PhotoSourceButtonsProps {
  /** The listener to which the Camera screen returns its photo. */
  resultId: string;
  isDisabled: boolean;
  onPick(pickImages: ImagePicker): void;
}

export function PhotoSourceButtons({
  resultId,
  isDisabled,
  onPick,
}: PhotoSourceButtonsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showError } = useNotices();
  const { pickFromGallery, pickFromFiles } = useAdapters().gallery;
  const { permission, requestAccess } = useCameraPermission();
  const isRefused = permission === 'denied' || permission === 'blocked';
  const buttonProps = {
    variant: 'secondary',
    isDisabled,
    style: styles.button,
  } as const;

  async function openCamera() {
    if (await requestAccess().catch(showError)) {
      Keyboard.dismiss();
      navigation.navigate('Camera', { resultId });
    }
  }

  return (
    <>
      {isRefused && (
        <CameraPermissionBanner
          isBlocked={permission === 'blocked'}
          onRequestAccess={openCamera}
        />
      )}
      <WrapRow>
        {!isRefused && (
          <Button
            {...buttonProps}
            icon="camera-outline"
            label={t('photos.takePhoto')}
            onPress={openCamera}
            style={styles.cameraButton}
            testID="photo-camera"
          />
        )}
        <Button
          {...buttonProps}
          icon="images-outline"
          label={t('photos.gallery')}
          onPress={() => onPick(pickFromGallery)}
          testID="photo-gallery"
        />
        {pickFromFiles && (
          <Button
            {...buttonProps}
            icon="folder-outline"
            label={t('photos.fromFiles')}
            onPress={() => onPick(pickFromFiles)}
            testID="photo-files"
          />
        )}
      </WrapRow>
      {pickFromFiles && (
        <AppText variant="caption" color="mutedText">
          {t('photos.fromFilesHint')}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
  cameraButton: { width: '100%' },
});
