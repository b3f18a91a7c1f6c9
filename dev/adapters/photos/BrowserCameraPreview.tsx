import {
  useEffect,
  useImperativeHandle,
  useRef,
  useSyncExternalStore,
  type CSSProperties,
} from 'react';
import type { CameraPreviewProps } from '../../../src/adapters/photos';
import { rotateSize } from '../../../src/domain/images/imageSize';
import {
  getSimulation,
  subscribeToSimulation,
} from '../../controls/simulation';
import { writeOpfsFile } from '../opfs';
import { startCameraFeed } from './startCameraFeed';

/** The frame that the phone's adapter asks for. */
const PORTRAIT_FRAME_SIZE = { width: 1440, height: 1920 };
const ROTATION_DEGREES = {
  portrait: 0,
  landscapeLeft: 90,
  landscapeRight: 270,
};
const CONTAINER_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  containerType: 'size',
};

/** The canvas holds the upright frame, and is turned as the scene is on a phone held sideways. */
export function BrowserCameraPreview({
  ref,
  isActive,
  position,
  flashMode,
  onCapabilitiesChange,
  onRunningChange,
  onRotationChange,
  onError,
}: CameraPreviewProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const cameraMode = useSyncExternalStore(
    subscribeToSimulation,
    () => getSimulation().cameraMode,
  );
  const rotationDegrees = useSyncExternalStore(
    subscribeToSimulation,
    () => ROTATION_DEGREES[getSimulation().cameraOrientation],
  );

  useEffect(() => {
    onCapabilitiesChange({ hasFlash: position === 'back', canFlip: true });
    onRotationChange(rotationDegrees);
  }, [position, rotationDegrees, onCapabilitiesChange, onRotationChange]);

  // A change of rotationDegrees resizes the canvas, which clears it.
  useEffect(() => {
    if (!isActive) {
      return;
    }
    if (cameraMode === 'unavailable') {
      onError(new Error('The camera is in use by another app'));
      return;
    }
    const controller = new AbortController();
    const usesWebcam = cameraMode === 'browser';
    startCameraFeed(
      canvasRef.current!,
      { position, usesWebcam },
      controller.signal,
    ).catch(onError);
    onRunningChange(true);
    return () => {
      controller.abort();
      onRunningChange(false);
    };
  }, [
    isActive,
    position,
    cameraMode,
    rotationDegrees,
    onRunningChange,
    onError,
  ]);

  useImperativeHandle(ref, () => ({
    async captureFrame(targetPath) {
      const dataUrl = canvasRef.current!.toDataURL('image/jpeg', 0.9);
      await writeOpfsFile(targetPath, await (await fetch(dataUrl)).blob());
    },
  }));

  const style: CSSProperties = {
    position: 'absolute',
    top: '50%',
    left: '50%',
    width: rotationDegrees === 0 ? '100cqw' : '100cqh',
    height: rotationDegrees === 0 ? '100cqh' : '100cqw',
    objectFit: 'cover',
    transform: `translate(-50%, -50%) rotate(${rotationDegrees}deg)`,
    filter: flashMode === 'torch' ? 'brightness(1.2)' : undefined,
  };
  return (
    <div style={CONTAINER_STYLE}>
      <canvas
        ref={canvasRef}
        {...rotateSize(PORTRAIT_FRAME_SIZE, rotationDegrees)}
        style={style}
      />
    </div>
  );
}
