import {
  useEffect,
  useImperativeHandle,
  useRef,
  useSyncExternalStore,
  type CSSProperties,
} from 'react';
import type { CameraPreviewProps } from '../../../src/adapters/photos';
import { rotateSize } from '../../../src/domain/photos/imageSize';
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

let frameCount = 0;

/** Two frames of a real sensor always differ. The app shows and sends equal photos only once. */
function addSensorNoise(canvas: HTMLCanvasElement): void {
  const context = canvas.getContext('2d')!;
  context.save();
  context.resetTransform();
  context.fillStyle = 'rgba(0, 0, 0, 0.15)';
  context.fillRect(
    canvas.width / 2 + 8 * (frameCount++ % 32),
    canvas.height / 2,
    8,
    8,
  );
  context.restore();
}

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
      addSensorNoise(canvasRef.current!);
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
