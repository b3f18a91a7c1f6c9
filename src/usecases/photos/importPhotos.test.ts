import { readFileSync, truncateSync, writeFileSync } from 'node:fs';
import { listMediaFiles } from '../../../test/support/listMediaFiles';
import { openTestServices } from '../../../test/support/openTestServices';
import {
  createOrientedJpeg,
  createTestImage,
  decodeImage,
  getQuadrantColors,
  QUADRANT_COLORS,
} from '../../../test/support/testImages';
import { importPhotos } from './importPhotos';

const GIR_PATH = 'test/fixtures/exif-gps/gir.jpg';
let services;

beforeEach(async () => {
  services = await openTestServices();
});

function writeGalleryFile(fileName, content) {
  const path = `${services.rootDirectory}/${fileName}`;
  writeFileSync(path, content);
  return path;
}

/** Also checks that the imported photos are the only files left. */
async function importPaths(pickedPaths, options = {}) {
  const photos = [];
  services.adapters.documents.pickedPaths = pickedPaths;
  const errors = await importPhotos(services, {
    pickImages: services.adapters.gallery.pickFromGallery,
    maxCount: 6,
    onPhoto: photo => photos.push(photo),
    ...options,
  });
  const paths = photos.map(({ id }) =>
    services.fileStore.getFilePath('photo', id),
  );
  expect(listMediaFiles(services)).toEqual([...paths].sort());
  return {
    photos,
    jpegs: paths.map(path => readFileSync(path)),
    errors: errors.map(({ code, values }) => ({ code, ...values })),
  };
}

it.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'imports EXIF orientation %d upright, and does not enlarge it',
  async orientation => {
    const size = { width: 200, height: 300 };
    const { jpegs } = await importPaths([
      writeGalleryFile('a.jpg', await createOrientedJpeg(size, orientation)),
    ]);
    const photo = await decodeImage(jpegs[0]);
    expect(photo).toMatchObject(size);
    expect(getQuadrantColors(photo)).toEqual(QUADRANT_COLORS);
    expect(jpegs[0].includes('Exif')).toBe(false);
  },
);

it.each(['jpeg', 'png', 'webp'])(
  'stores a large %s as a JPEG with a long edge of 1600 px',
  async format => {
    const image = await createTestImage({ width: 2000, height: 1000, format });
    const { jpegs } = await importPaths([
      writeGalleryFile(`a.${format}`, image),
    ]);
    expect(jpegs[0].toString('hex', 0, 2)).toBe('ffd8');
    expect(await decodeImage(jpegs[0])).toMatchObject({
      width: 1600,
      height: 800,
    });
  },
);

it('takes coordinates and time from EXIF, no coordinates from zeroed tags, and marks an import time', async () => {
  const { photos } = await importPaths([
    GIR_PATH,
    'test/fixtures/exif-gps/zeroed.jpg',
    writeGalleryFile(
      'plain.jpg',
      await createTestImage({ width: 8, height: 8 }),
    ),
  ]);
  expect(photos).toMatchObject([
    {
      lat: expect.closeTo(21.1243, 6),
      lng: expect.closeTo(70.8242, 6),
      takenAt: '2026-12-05T06:40:00+05:30',
      timeSource: 'capture',
    },
    { lat: null, lng: null },
    { source: 'gallery', timeSource: 'import' },
  ]);
});

it('names each file that it refuses, and adds the others', async () => {
  const largePath = writeGalleryFile('large.jpg', readFileSync(GIR_PATH));
  truncateSync(largePath, 50 * 1024 * 1024 + 1);
  const panorama = await createTestImage({ width: 8, height: 8 });
  // The frame header gives the height and the width: 11,000 px each.
  panorama.write('2af82af8', panorama.indexOf('ffc00011', 'hex') + 5, 'hex');

  const { photos, errors } = await importPaths([
    writeGalleryFile('નોંધ.jpg', 'not an image'),
    writeGalleryFile('empty.jpg', ''),
    `${services.rootDirectory}/not-copied.jpg`,
    largePath,
    writeGalleryFile('panorama.jpg', panorama),
    GIR_PATH,
  ]);
  expect(errors).toEqual([
    { code: 'photoUnreadable', fileName: 'નોંધ.jpg' },
    { code: 'photoUnreadable', fileName: 'empty.jpg' },
    { code: 'photoUnreadable', fileName: 'not-copied.jpg' },
    { code: 'photoFileTooLarge', fileName: 'large.jpg', limit: 50 },
    { code: 'photoTooManyPixels', fileName: 'panorama.jpg', limit: 110 },
  ]);
  expect(photos).toHaveLength(1);
});

it('stops at maxCount, and says how many were left out', async () => {
  const { photos, errors } = await importPaths(Array(5).fill(GIR_PATH), {
    maxCount: 2,
  });
  expect(photos).toHaveLength(2);
  expect(errors).toEqual([
    { code: 'photoLimitExceeded', skippedCount: 3, limit: 6 },
  ]);
});

it('keeps the earlier photos and reports once when storage fills up', async () => {
  const { photos, errors } = await importPaths(Array(3).fill(GIR_PATH), {
    onProgress({ fileIndex }) {
      services.adapters.files.getFreeBytes = async () =>
        fileIndex === 0 ? 1e9 : 0;
    },
  });
  expect(photos).toHaveLength(1);
  expect(errors).toMatchObject([{ code: 'storageFull' }]);
});

it('delivers no photo after signal is aborted, and says how many were left out', async () => {
  const controller = new AbortController();
  const { photos, errors } = await importPaths(Array(3).fill(GIR_PATH), {
    signal: controller.signal,
    onProgress: ({ fileIndex }) => fileIndex === 1 && controller.abort(),
  });
  expect(photos).toHaveLength(1);
  expect(errors).toEqual([{ code: 'photoImportInterrupted', skippedCount: 2 }]);
});

it('reports a picker that fails, but not one that is cancelled', async () => {
  expect((await importPaths([])).errors).toEqual([]);
  const pickImages = () => Promise.reject(new Error('Activity error'));
  expect((await importPaths([], { pickImages })).errors).toEqual([
    { code: 'galleryUnavailable' },
  ]);
});
