import { useEffect, useEffectEvent, useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { CameraPermissionBanner } from '../../components/photos/CameraPermissionBanner';
import { Screen, ScrollBody } from '../../components/ui/Screen';
import { SheetHost } from '../../components/ui/SheetHost';
import { useFormatContext } from '../../context/PreferencesContext';
import { useResultSender } from '../../context/ScreenResultContext';
import { useServices } from '../../context/ServicesContext';
import type { Photo } from '../../domain/photos/photo';
import { useCameraPermission } from '../../hooks/photos/useCameraPermission';
import { useNotices } from '../../hooks/ui/useNotices';
import { useAction } from '../../hooks/useAction';
import type { RouteParameters, RouteProps } from '../../navigation/routes';
import { addUnfiledPhoto } from '../../usecases/photos/unfiledPhotos';
import { DarkScreenFrame } from './DarkScreenFrame';
import { Viewfinder } from './Viewfinder';

/** The photos of one use of the camera. Each is stored as it is taken, so a process kill loses none. */
function useCameraPhotos(form: RouteParameters['Camera']) {
  const { draftWriter } = useServices();
  const sendPhoto = useResultSender('photo');
  const unfiledAction = useAction(addUnfiledPhoto);
  const [photoSetId] = useState(() => createUuid());
  const [photos, setPhotos] = useState(form?.photos ?? []);

  async function storePhoto(photo: Photo): Promise<void> {
    const countPhoto = () => setPhotos(oldPhotos => [...oldPhotos, photo]);
    if (form && sendPhoto(form.resultId, photo)) {
      // The form holds the photo even when its draft cannot be written.
      await draftWriter.flushWrites().finally(countPhoto);
    } else {
      // This also keeps the photo of a form that was closed during a slow write.
      await unfiledAction.mutateAsync({ photoSetId, photo });
      countPhoto();
    }
  }

  return { photoSetId, photos, storePhoto };
}

export function CameraScreen({ route, navigation }: RouteProps<'Camera'>) {
  const { t } = useFormatContext();
  const { showError } = useNotices();
  const { permission, promptForAccess, requestAccess } = useCameraPermission();
  const { photoSetId, photos, storePhoto } = useCameraPhotos(route.params);
  const [caption, setCaption] = useState('');
  const [restartCount, setRestartCount] = useState(0);
  const [hasPrompted, setHasPrompted] = useState(false);

  // Home cannot prompt, because the camera library must not load at start-up.
  const showPrompt = useEffectEvent(() =>
    promptForAccess()
      .catch(showError)
      .finally(() => setHasPrompted(true)),
  );
  useEffect(() => {
    showPrompt();
  }, []);

  function closeCamera() {
    if (route.params || photos.length === 0) {
      navigation.goBack();
    } else {
      navigation.replace('PhotoSet', { photoSetId });
    }
  }

  return (
    <DarkScreenFrame>
      {permission === 'granted' ? (
        <SheetHost>
          <Viewfinder
            key={restartCount}
            photos={photos}
            storePhoto={storePhoto}
            caption={caption}
            onCaptionChange={setCaption}
            onDone={closeCamera}
            onRestart={() => setRestartCount(restartCount + 1)}
          />
        </SheetHost>
      ) : (
        <Screen title={t('photos.takePhoto')}>
          {hasPrompted && (
            <ScrollBody>
              <CameraPermissionBanner
                isBlocked={permission === 'blocked'}
                onRequestAccess={() => requestAccess().catch(showError)}
              />
            </ScrollBody>
          )}
        </Screen>
      )}
    </DarkScreenFrame>
  );
}
