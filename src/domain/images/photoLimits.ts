export const BYTES_PER_MEGABYTE = 1024 * 1024;

export const STORED_JPEG_OPTIONS = { maxEdgePx: 1600, quality: 85 };
/** Covers a 100 dp tile with a 9:16 photo at a pixel ratio of 2. */
export const THUMBNAIL_JPEG_OPTIONS = { maxEdgePx: 360, quality: 75 };

export const MAX_IMPORT_MEGABYTES = 50;
export const MAX_IMPORT_MEGAPIXELS = 110;
/** Holds one frame and its stamped copy, and leaves room to save the record. */
export const MIN_FREE_MEGABYTES = 20;
