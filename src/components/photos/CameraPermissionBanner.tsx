import { useFormatContext } from '../../context/PreferencesContext';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

interface CameraPermissionBannerProps {
  isBlocked: boolean;
  onRequestAccess(): void;
}

export function CameraPermissionBanner({
  isBlocked,
  onRequestAccess,
}: CameraPermissionBannerProps) {
  const { t } = useFormatContext();
  return (
    <Banner
      tone="warning"
      message={t(isBlocked ? 'photos.cameraBlocked' : 'photos.cameraDenied')}
      testID="camera-permission-banner"
    >
      <Button
        variant="secondary"
        label={t(isBlocked ? 'location.blockedAction' : 'photos.allowCamera')}
        onPress={onRequestAccess}
        testID="camera-allow"
      />
    </Banner>
  );
}
