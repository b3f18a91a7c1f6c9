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
   * sourcePath cannot be decoded. A call can take 100 MB of memory, so make one at a time.
   */
  resizeImage(options: ResizeOptions): Promise<void>;
}

export interface PhotoAdapters {
  imageResizer: ImageResizer;
}
