import type { Skia } from '@shopify/react-native-skia';
import type { ComponentType, Ref } from 'react';
import type { PickedFile, PickOptions, Unsubscribe } from './platform';

export interface ResizeOptions {
  sourcePath: string;
  /** Must not exist; its parent directory must. */
  targetPath: string;
  maxEdgePx: number;
  /** JPEG quality, from 0 to 100. */
  quality: number;
}

export interface ImageResizer {
  /**
   * Writes an upright JPEG without EXIF data, never larger than the source. Rejects when
   * sourcePath cannot be decoded. A call can take 60 MB of memory, so make one at a time.
   */
  resizeImage(options: ResizeOptions): Promise<void>;
}

/** The system prompts again after `denied`, but not after `blocked`. */
export type CameraPermission =
  'undetermined' | 'granted' | 'denied' | 'blocked';
export type CameraPosition = 'back' | 'front';
/** `torch` keeps the light on during the preview. */
export type FlashMode = 'off' | 'auto' | 'on' | 'torch';

export interface CameraCapabilities {
  hasFlash: boolean;
  canFlip: boolean;
}

export interface CameraHandle {
  /** Writes the whole, unmirrored frame as a JPEG that is upright under its EXIF orientation. */
  captureFrame(targetPath: string): Promise<void>;
}

/** The preview covers its parent with the centre of the frame. Callbacks must be stable. */
export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  isActive: boolean;
  position: CameraPosition;
  flashMode: FlashMode;
  onCapabilitiesChange(capabilities: CameraCapabilities): void;
  /** captureFrame works only while isRunning is true. */
  onRunningChange(isRunning: boolean): void;
  /** Gives the clockwise angle (0, 90, 180 or 270) that makes a view upright as the phone is held. */
  onRotationChange(rotationDegrees: number): void;
  onError(error: unknown): void;
}

export interface Camera {
  /** Never prompts. */
  checkPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  /** Calls listener whenever the permission may have been changed outside the app. */
  subscribeToPermission(listener: () => void): Unsubscribe;
  openPermissionSettings(): Promise<void>;
  getPreviewComponent(): ComponentType<CameraPreviewProps>;
}

/** Copies the chosen files, unconverted, into the existing outputDirectory. Returns [] on cancel. */
export type ImagePicker = (
  options: Omit<PickOptions, 'kind'>,
) => Promise<PickedFile[]>;

export interface Gallery {
  pickFromGallery: ImagePicker;
  /** A picker that can keep GPS tags. Null where the gallery already keeps them. */
  pickFromFiles: ImagePicker | null;
}

export type SkiaApi = typeof Skia;

export interface PhotoAdapters {
  camera: Camera;
  gallery: Gallery;
  imageResizer: ImageResizer;
  loadSkia(): Promise<SkiaApi>;
  /** Returns a URI that an Image can display. It stays the same while the file does. */
  getImageUri(path: string): Promise<string>;
}
