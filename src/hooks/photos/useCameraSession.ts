import { useCallback, useEffect, useRef, useState } from 'react';
import type {
  CameraHandle,
  CameraPosition,
  CameraPreviewProps,
  FlashMode,
} from '../../adapters/photos';
import { rotateSize } from '../../domain/photos/imageSize';
import type { Size } from '../../domain/pixels';
import { useIsScreenActive } from '../ui/useIsScreenActive';

/** A phone with no camera, or one whose camera hangs, reports no error. */
const START_TIMEOUT_MS = 15000;
const NEXT_FLASH_MODES: Record<FlashMode, FlashMode> = {
  off: 'auto',
  auto: 'on',
  on: 'torch',
  torch: 'off',
};

export type CameraSession = ReturnType<typeof useCameraSession>;

/** Holds the state of one camera preview, which runs only while its screen is in the foreground. */
export function useCameraSession() {
  const isActive = useIsScreenActive();
  const cameraRef = useRef<CameraHandle>(null);
  const rotationRef = useRef(0);
  const [rotationDegrees, setRotationDegrees] = useState(0);
  const [position, setPosition] = useState<CameraPosition>('back');
  // A flash can provoke an animal, so it starts off every time.
  const [flashMode, setFlashMode] = useState<FlashMode>('off');
  const [capabilities, setCapabilities] = useState({
    hasFlash: false,
    canFlip: false,
  });
  const [status, setStatus] = useState<'stopped' | 'running' | 'failed'>(
    'stopped',
  );

  const onError = useCallback(() => setStatus('failed'), []);
  const onRunningChange = useCallback(
    (isRunning: boolean) =>
      setStatus(oldStatus => {
        const idleStatus = oldStatus === 'failed' ? 'failed' : 'stopped';
        return isRunning ? 'running' : idleStatus;
      }),
    [],
  );
  const onRotationChange = useCallback((degrees: number) => {
    rotationRef.current = degrees;
    setRotationDegrees(degrees);
  }, []);

  useEffect(() => {
    if (isActive && status === 'stopped') {
      const timer = setTimeout(onError, START_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
  }, [isActive, status, onError]);

  const previewProps: CameraPreviewProps = {
    ref: cameraRef,
    isActive,
    position,
    flashMode,
    onCapabilitiesChange: setCapabilities,
    onRunningChange,
    onRotationChange,
    onError,
  };
  return {
    ...capabilities,
    previewProps,
    status,
    flashMode,
    rotationDegrees,
    cycleFlashMode: () => setFlashMode(NEXT_FLASH_MODES[flashMode]),
    flipCamera() {
      setPosition(position === 'back' ? 'front' : 'back');
      setFlashMode('off');
    },
    /** Writes the frame to targetPath, and returns previewSize as the phone was held. */
    async captureFrame(targetPath: string, previewSize: Size): Promise<Size> {
      if (!cameraRef.current) {
        throw new Error('The camera preview is not mounted');
      }
      const uprightSize = rotateSize(previewSize, rotationRef.current);
      await cameraRef.current.captureFrame(targetPath);
      return uprightSize;
    },
  };
}
