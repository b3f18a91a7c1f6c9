import { useEffect, useImperativeHandle } from 'react';
import type { FileSystem } from '../../../src/adapters/files';
import type {
  Camera,
  CameraPermission,
  CameraPreviewProps,
} from '../../../src/adapters/photos';
import { createTestImage } from '../../support/testImages';

export interface FakeCamera extends Camera {
  /** The user's answer to the system's prompt. */
  promptAnswer: CameraPermission;
  promptCount: number;
  frameSize: { width: number; height: number };
  settingsOpenCount: number;
  /** The props of the mounted preview, or null. */
  previewProps: CameraPreviewProps | null;
  /** Changes the permission as the phone's settings do. */
  setPermission(permission: CameraPermission): void;
}

export function createFakeCamera(files: FileSystem): FakeCamera {
  let permission: CameraPermission = 'undetermined';
  const listeners = new Set<() => void>();

  function FakeCameraPreview(props: CameraPreviewProps) {
    const { ref, isActive, onRunningChange, onCapabilitiesChange } = props;
    useEffect(() => {
      camera.previewProps = props;
      return () => {
        camera.previewProps = null;
      };
    });
    useEffect(() => {
      onCapabilitiesChange({ hasFlash: true, canFlip: true });
      onRunningChange(isActive);
    }, [isActive, onRunningChange, onCapabilitiesChange]);
    useImperativeHandle(ref, () => ({
      async captureFrame(targetPath) {
        const frame = await createTestImage(camera.frameSize);
        await files.writeBase64(targetPath, frame.toString('base64'));
      },
    }));
    return null;
  }

  const camera: FakeCamera = {
    promptAnswer: 'granted',
    promptCount: 0,
    frameSize: { width: 1440, height: 1920 },
    settingsOpenCount: 0,
    previewProps: null,
    setPermission(newPermission) {
      permission = newPermission;
      listeners.forEach(listener => listener());
    },
    checkPermission: async () => permission,
    async requestPermission() {
      if (permission === 'undetermined' || permission === 'denied') {
        camera.promptCount++;
        permission = camera.promptAnswer;
      }
      return permission;
    },
    subscribeToPermission(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async openPermissionSettings() {
      camera.settingsOpenCount++;
    },
    getPreviewComponent: () => FakeCameraPreview,
  };
  return camera;
}
