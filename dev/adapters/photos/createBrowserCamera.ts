import type { Camera } from '../../../src/adapters/photos';
import {
  getSimulation,
  subscribeToSimulation,
  updateSimulation,
} from '../../controls/simulation';
import { BrowserCameraPreview } from './BrowserCameraPreview';

/** The camera permission control answers each prompt; opening the settings grants it. */
export function createBrowserCamera(): Camera {
  const checkPermission = async () => getSimulation().cameraPermission;
  return {
    checkPermission,
    requestPermission: checkPermission,
    subscribeToPermission: subscribeToSimulation,
    openPermissionSettings: async () =>
      updateSimulation({ cameraPermission: 'granted' }),
    getPreviewComponent: () => BrowserCameraPreview,
  };
}
