import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CameraPermissionBanner } from '../../components/media/CameraPermissionBanner';
import { Screen, ScrollBody } from '../../components/ui/Screen';
import { useResultSender } from '../../context/ScreenResultContext';
import type { Photo } from '../../domain/photo';
import { useCameraPermission } from '../../hooks/photos/useCameraPermission';
import { useNotices } from '../../hooks/useNotices';
import type { RouteProps } from '../../navigation/routes';
import { DarkScreenFrame } from './DarkScreenFrame';
import { Viewfinder } from './Viewfinder';

export function CameraScreen({ route, navigation }: RouteProps<'Camera'>) {
  const { t } = useTranslation();
  const { showError } = useNotices();
  const { permission, requestAccess } = useCameraPermission();
  const sendPhoto = useResultSender('photo');
  const [restartCount, setRestartCount] = useState(0);

  function returnPhoto(photo: Photo) {
    sendPhoto(route.params.resultId, photo);
    // The user may have gone back while the photo was being stamped.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <DarkScreenFrame>
      {permission === 'granted' ? (
        <Viewfinder
          key={restartCount}
          onPhoto={returnPhoto}
          onRestart={() => setRestartCount(restartCount + 1)}
        />
      ) : (
        <Screen title={t('photos.takePhoto')}>
          <ScrollBody>
            <CameraPermissionBanner
              isBlocked={permission === 'blocked'}
              onRequestAccess={() => requestAccess().catch(showError)}
            />
          </ScrollBody>
        </Screen>
      )}
    </DarkScreenFrame>
  );
}
