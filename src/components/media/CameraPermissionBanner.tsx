import { useTranslation } from 'react-i18next';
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
  const { t } = useTranslation();
  return (
    <Banner
      tone="warning"
      message={t(isBlocked ? 'photos.cameraBlocked' : 'photos.cameraDenied')}
      testID="camera-permission-banner"
    >
      <Button
        variant="secondary"
        label={t(isBlocked ? 'photos.openSettings' : 'photos.allowCamera')}
        onPress={onRequestAccess}
        testID="camera-allow"
      />
    </Banner>
  );
}
