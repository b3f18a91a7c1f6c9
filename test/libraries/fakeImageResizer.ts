const BYTES_PER_PIXEL = 4;

/**
 * Follows ImageResizer.java: it subsamples the stored pixels, copies them to apply the EXIF
 * rotation, and then scales. Returns the output size and the memory of the first two steps.
 */
export function simulateAndroidResize(
  source,
  boxWidth,
  boxHeight,
  { mode, onlyScaleDown },
) {
  let sampleSize = 1;
  while (
    source.width / 2 / sampleSize >= boxWidth &&
    source.height / 2 / sampleSize >= boxHeight
  ) {
    sampleSize *= 2;
  }
  const edges = [source.width, source.height].map(edge =>
    Math.ceil(edge / sampleSize),
  );
  const [width, height] = source.isRotated ? edges.reverse() : edges;
  const ratio = Math.min(
    Math[mode === 'cover' ? 'max' : 'min'](
      boxWidth / width,
      boxHeight / height,
    ),
    onlyScaleDown ? 1 : Infinity,
  );
  return {
    size: [Math.round(width * ratio), Math.round(height * ratio)],
    decodedBytes: width * height * BYTES_PER_PIXEL * (source.isRotated ? 2 : 1),
  };
}
