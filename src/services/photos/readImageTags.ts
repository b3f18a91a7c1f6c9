import {
  load as loadTags,
  type ExpandedTags,
  type IncludeTagsOptions,
} from 'exifreader';

/** Never throws: an image with unreadable metadata may still decode. bytes may be a file's start. */
export function readImageTags(
  bytes: Uint8Array,
  includeTags: IncludeTagsOptions,
): ExpandedTags {
  try {
    return loadTags(bytes, { expanded: true, includeTags });
  } catch {
    return {};
  }
}

/** Returns width times height without decoding the image, or null when bytes does not give them. */
export function readPixelCount(bytes: Uint8Array): number | null {
  const { file, png, gif, riff, exif } = readImageTags(bytes, {
    file: true,
    png: ['Image Width', 'Image Height'],
    gif: true,
    riff: true,
    exif: ['PixelXDimension', 'PixelYDimension'],
  });
  const header = [file, png, gif].find(group => group?.['Image Width']);
  const width =
    header?.['Image Width'] ?? riff?.ImageWidth ?? exif?.PixelXDimension;
  const height =
    header?.['Image Height'] ?? riff?.ImageHeight ?? exif?.PixelYDimension;
  return Number(width?.value) * Number(height?.value) || null;
}
