import { loadNodeSkia } from '../adapters/photos/loadNodeSkia';

const SKIA_FORMATS = { jpeg: 3, png: 4, webp: 6 };
const SAMPLES_PER_AXIS = 400;

/** The colours of an upright test image: top left, top right, bottom left, bottom right. */
export const QUADRANT_COLORS = ['#ff0000', '#00ff00', '#0000ff', '#ffff00'];

/** For each EXIF orientation, the upright quadrant that each stored quadrant holds. */
const STORED_QUADRANTS = {
  1: [0, 1, 2, 3],
  2: [1, 0, 3, 2],
  3: [3, 2, 1, 0],
  4: [2, 3, 0, 1],
  5: [0, 2, 1, 3],
  6: [1, 3, 0, 2],
  7: [3, 1, 2, 0],
  8: [2, 0, 3, 1],
};

/** Encodes an image whose four quadrants have the given colours. */
export async function createTestImage({
  width,
  height,
  colors = QUADRANT_COLORS,
  format = 'jpeg',
}) {
  const skia = await loadNodeSkia();
  const surface = skia.Surface.Make(width, height);
  const paint = skia.Paint();
  colors.forEach((color, index) => {
    paint.setColor(skia.Color(color));
    const x = ((index % 2) * width) / 2;
    const y = (Math.floor(index / 2) * height) / 2;
    surface
      .getCanvas()
      .drawRect({ x, y, width: width / 2, height: height / 2 }, paint);
  });
  const image = surface.makeImageSnapshot();
  const bytes = Buffer.from(image.encodeToBytes(SKIA_FORMATS[format], 95));
  image.dispose();
  surface.dispose();
  return bytes;
}

/** Encodes a JPEG that has the given size and QUADRANT_COLORS once orientation (1 to 8) is applied. */
export async function createOrientedJpeg({ width, height }, orientation) {
  const jpeg = await createTestImage({
    ...(orientation <= 4
      ? { width, height }
      : { width: height, height: width }),
    colors: STORED_QUADRANTS[orientation].map(index => QUADRANT_COLORS[index]),
  });
  // An APP1 segment with a big-endian TIFF header and the single tag 0x0112.
  const exifSegment = Buffer.from(
    `ffe100224578696600004d4d002a0000000800010112000300000001000${orientation}000000000000`,
    'hex',
  );
  return Buffer.concat([jpeg.subarray(0, 2), exifSegment, jpeg.subarray(2)]);
}

/** Returns an image's size and getPixel(x, y), which takes fractions of it and gives [r, g, b]. */
export async function decodeImage(bytes) {
  const skia = await loadNodeSkia();
  const image = skia.Image.MakeImageFromEncoded(skia.Data.fromBytes(bytes));
  const [width, height, pixels] = [
    image.width(),
    image.height(),
    image.readPixels(),
  ];
  image.dispose();
  function getPixel(x, y) {
    const offset = 4 * (Math.floor(y * height) * width + Math.floor(x * width));
    return [pixels[offset], pixels[offset + 1], pixels[offset + 2]];
  }
  return { width, height, getPixel };
}

/** Returns the nearest saturated colour in each quadrant of a decoded image, above any stamp. */
export function getQuadrantColors({ getPixel }) {
  return [0.4, 0.6].flatMap(y =>
    [0.25, 0.75].map(
      x =>
        `#${getPixel(x, y)
          .map(value => (value > 127 ? 'ff' : '00'))
          .join('')}`,
    ),
  );
}

function averageOverRegion({ top = 0, bottom = 1, right = 1 }, getValue) {
  let sum = 0;
  for (let row = 0.5; row < SAMPLES_PER_AXIS; row++) {
    for (let column = 0.5; column < SAMPLES_PER_AXIS; column++) {
      sum += getValue(
        (right * column) / SAMPLES_PER_AXIS,
        top + ((bottom - top) * row) / SAMPLES_PER_AXIS,
      );
    }
  }
  return sum / SAMPLES_PER_AXIS ** 2;
}

/** Returns the fraction of pixels that isMatch accepts in region, whose edges are fractions. */
export function calculatePixelShare(image, region, isMatch) {
  return averageOverRegion(region, (x, y) =>
    Number(isMatch(image.getPixel(x, y), x, y)),
  );
}

/** Returns the mean difference of a colour channel, from 0 to 255, between two images in region. */
export function calculateMeanDifference(image, otherImage, region) {
  return averageOverRegion(region, (x, y) => {
    const otherPixel = otherImage.getPixel(x, y);
    return image
      .getPixel(x, y)
      .reduce(
        (sum, value, index) => sum + Math.abs(value - otherPixel[index]) / 3,
        0,
      );
  });
}
