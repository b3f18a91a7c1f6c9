import { AppState, Linking } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';
import type { FileSystem } from '../../files';
import type {
  Camera,
  CameraPermission,
  CameraPreviewProps,
} from '../../photos';
import { NativeCameraPreview } from './NativeCameraPreview';

export function createNativeCamera(files: FileSystem): Camera {
  // After one refusal Android still reports `not-determined`, because it can prompt again.
  let wasRefused = false;

  async function checkPermission(): Promise<CameraPermission> {
    switch (VisionCamera.cameraPermissionStatus) {
      case 'authorized':
        return 'granted';
      case 'not-determined':
        return wasRefused ? 'denied' : 'undetermined';
      default:
        return 'blocked';
    }
  }

  function CameraPreview(props: CameraPreviewProps) {
    return <NativeCameraPreview {...props} files={files} />;
  }

  return {
    checkPermission,
    async requestPermission() {
      wasRefused = !(await VisionCamera.requestCameraPermission());
      return checkPermission();
    },
    subscribeToPermission(listener) {
      const subscription = AppState.addEventListener('change', listener);
      return () => subscription.remove();
    },
    openPermissionSettings: () => Linking.openSettings(),
    getPreviewComponent: () => CameraPreview,
  };
}
