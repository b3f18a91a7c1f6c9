import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { Platform, StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  useCameraDevice,
  usePhotoOutput,
  type CameraRef,
} from 'react-native-vision-camera';
import type { FileSystem } from '../../files';
import type { CameraPreviewProps } from '../../photos';
import { moveTemporaryFile } from '../moveTemporaryFile';

/** The library labels the same landscape pose `left` on iOS and `right` on Android. */
function toClockwiseDegrees(uiRotation: number): number {
  return (360 + (Platform.OS === 'android' ? -uiRotation : uiRotation)) % 360;
}

export function NativeCameraPreview({
  ref,
  files,
  isActive,
  position,
  flashMode,
  onCapabilitiesChange,
  onRunningChange,
  onRotationChange,
  onError,
}: CameraPreviewProps & { files: FileSystem }) {
  const devices = {
    back: useCameraDevice('back'),
    front: useCameraDevice('front'),
  };
  const device = devices[position] ?? devices.back ?? devices.front;
  const hasFlash = device?.hasFlash ?? false;
  const canFlip = Boolean(devices.back && devices.front);
  // The defaults are 12 megapixels, which take 48 MB to decode, and HEIC, which Skia cannot read.
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.FHD_4_3,
    containerFormat: 'jpeg',
  });
  const cameraRef = useRef<CameraRef>(null);
  const [isRunning, setIsRunning] = useState(false);
  const isTorchOn = isRunning && hasFlash && flashMode === 'torch';

  useEffect(() => {
    onCapabilitiesChange({ hasFlash, canFlip });
  }, [onCapabilitiesChange, hasFlash, canFlip]);

  useEffect(() => {
    onRunningChange(isRunning);
  }, [onRunningChange, isRunning]);

  // The torchMode prop is also applied to a stopped camera, which CameraX rejects.
  useEffect(() => {
    const controller = isTorchOn ? cameraRef.current?.controller : undefined;
    controller?.setTorchMode('on').catch(onError);
    return () => {
      // A camera that has stopped has already switched its torch off.
      controller?.setTorchMode('off').catch(() => undefined);
    };
  }, [isTorchOn, onError]);

  useImperativeHandle(ref, () => ({
    async captureFrame(targetPath) {
      const { filePath } = await photoOutput.capturePhotoToFile(
        {
          flashMode: hasFlash && flashMode !== 'torch' ? flashMode : 'off',
          // The sound can provoke an animal. The system still plays it where the law requires.
          enableShutterSound: false,
        },
        {},
      );
      await moveTemporaryFile(files, filePath, targetPath);
    },
  }));

  // The library resubscribes when a listener changes, and could miss an event in between.
  const handleStart = useCallback(() => setIsRunning(true), []);
  const handleStop = useCallback(() => setIsRunning(false), []);

  return device ? (
    <Camera
      ref={cameraRef}
      device={device}
      isActive={isActive}
      outputs={[photoOutput]}
      // The crop equals the preview only when both streams have the photo's aspect ratio.
      constraints={[{ resolutionBias: photoOutput }]}
      resizeMode="cover"
      mirrorMode="off"
      orientationSource="device"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={handleStart}
      onStopped={handleStop}
      onUIRotationChanged={rotation =>
        onRotationChange(toClockwiseDegrees(rotation))
      }
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  ) : null;
}
