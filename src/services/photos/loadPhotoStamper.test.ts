import { createFakeDevice } from '../../../test/adapters/createFakeDevice';
import { loadNodeSkia } from '../../../test/adapters/photos/loadNodeSkia';
import {
  calculateMeanDifference,
  calculatePixelShare,
  createOrientedJpeg,
  createTestImage,
  decodeImage,
  getQuadrantColors,
  QUADRANT_COLORS,
} from '../../../test/support/testImages';
import { loadPhotoStamper } from './loadPhotoStamper';

const PREVIEW_SIZE = { width: 360, height: 600 };
let stampPhoto;

beforeAll(async () => {
  stampPhoto = await loadPhotoStamper({
    loadSkia: loadNodeSkia,
    device: createFakeDevice(),
  });
});

function stampFrame(frame, previewSize, text) {
  return Buffer.from(
    stampPhoto(frame.toString('base64'), previewSize, text),
    'base64',
  );
}

async function stampWhiteScene(text) {
  const frame = await createTestImage({
    ...PREVIEW_SIZE,
    colors: Array(4).fill('white'),
  });
  return decodeImage(stampFrame(frame, PREVIEW_SIZE, text));
}

/** Returns the band's height and width as fractions of the photo, measured in its padding. */
async function measureBand(text) {
  const photo = await stampWhiteScene(text);
  const isBand = ([red]) => red < 128;
  return {
    height: calculatePixelShare(photo, { right: 0.01 }, isBand),
    width: calculatePixelShare(photo, { top: 0.995 }, isBand),
  };
}

it.each([
  [
    6,
    { width: 1440, height: 1920 },
    { width: 360, height: 600 },
    { width: 960, height: 1600 },
  ],
  [
    3,
    { width: 1920, height: 1440 },
    { width: 600, height: 360 },
    { width: 1600, height: 960 },
  ],
])(
  'saves a frame with EXIF orientation %d upright, in the shape of the preview, without EXIF',
  async (orientation, frameSize, previewSize, expectedSize) => {
    const jpeg = stampFrame(
      await createOrientedJpeg(frameSize, orientation),
      previewSize,
      'Stamp',
    );
    const photo = await decodeImage(jpeg);
    expect(photo).toMatchObject(expectedSize);
    expect(getQuadrantColors(photo)).toEqual(QUADRANT_COLORS);
    expect(jpeg.includes('Exif')).toBe(false);
  },
);

it('keeps a contrast of 7:1 on a white scene', async () => {
  const [grey] = (await stampWhiteScene('Stamp')).getPixel(0.005, 0.995);
  const luminance = ((grey / 255 + 0.055) / 1.055) ** 2.4;
  expect(1.05 / (luminance + 0.05)).toBeGreaterThan(7);
});

it('wraps a long name, and cuts off one that would cover the photo', async () => {
  const shortBand = await measureBand('Name');
  expect((await measureBand('Name '.repeat(20))).height).toBeGreaterThan(
    1.9 * shortBand.height,
  );
  expect((await measureBand('Name '.repeat(2000))).height).toBeLessThan(0.35);
});

it('shapes a Gujarati conjunct as one glyph', async () => {
  const conjunctBand = await measureBand('ક્ષ'.repeat(10));
  const separateBand = await measureBand('કષ'.repeat(10));
  expect(conjunctBand.width).toBeLessThan(0.85 * separateBand.width);
});

it.each(['±', '·', '°', 'ક', 'क'])('has a glyph for %s', async character => {
  const privateUseCharacter = '\uE123';
  expect(
    calculateMeanDifference(
      await stampWhiteScene(character),
      await stampWhiteScene(privateUseCharacter),
      { top: 0.9, right: 0.1 },
    ),
  ).toBeGreaterThan(1);
});
