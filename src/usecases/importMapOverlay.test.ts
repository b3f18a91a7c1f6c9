import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { readOverlayFixture } from '../../test/support/mapOverlayFixtures';
import {
  openTestServices,
  restartTestServices,
} from '../../test/support/openTestServices';
import { mapOverlaySchema } from '../domain/map/mapOverlay';
import {
  listMapOverlays,
  loadMapOverlay,
} from '../repositories/mapOverlayRepository';
import { loadContentBounds } from '../repositories/mapRecordRepository';
import { getTemporaryRoot } from '../services/storage/directories';
import {
  removeMapOverlay,
  renameMapOverlay,
  setMapOverlayVisibility,
} from './editMapOverlay';
import { importMapOverlay } from './importMapOverlay';

const kml = readOverlayFixture('beat.kml');

function importText(services, text, options = {}) {
  const path = join(services.rootDirectory, 'Sasan beat.KML');
  writeFileSync(path, text);
  services.adapters.documents.pickedPaths = [path];
  return importMapOverlay(services, options);
}

it('stores a picked file under its name, and keeps it over a restart', async () => {
  const services = await openTestServices();
  const { id } = await importText(services, kml);
  const { database } = await restartTestServices(services);
  const overlay = await loadMapOverlay(database, id);
  expect(overlay).toMatchObject({
    name: 'Sasan beat',
    isVisible: true,
    geoJson: JSON.parse(readOverlayFixture('beat.geojson')),
  });
  expect(mapOverlaySchema.parse(overlay)).toEqual(overlay);
  expect(await loadContentBounds(database)).toEqual({
    west: 70.8,
    south: 21.1,
    east: 70.86,
    north: 21.15,
  });
});

it('renames, hides and removes only the given overlay', async () => {
  const services = await openTestServices();
  const { id } = await importText(services, kml);
  const otherOverlay = await importText(services, kml);
  await renameMapOverlay(services, { id, name: ' "દેડકડી" 1 ' });
  await setMapOverlayVisibility(services, { id, isVisible: false });
  await expect(renameMapOverlay(services, { id, name: ' ' })).rejects.toThrow();
  expect(await listMapOverlays(services.database)).toMatchObject([
    { name: '"દેડકડી" 1', isVisible: false },
    otherOverlay,
  ]);
  await removeMapOverlay(services, id);
  expect(
    await services.database.execute(
      'SELECT overlay_id FROM map_overlay_geometries',
    ),
  ).toEqual([{ overlay_id: otherOverlay.id }]);
});

it('returns null when the picker is cancelled', async () => {
  expect(await importMapOverlay(await openTestServices(), {})).toBeNull();
});

const controller = new AbortController();

it.each([
  ['overlayDamaged', kml.slice(0, 400), {}],
  ['overlayEmpty', '<kml><Placemark><name>Note</name></Placemark></kml>', {}],
  [
    'cancelled',
    kml,
    {
      signal: controller.signal,
      onProgress: fraction => fraction > 0 && controller.abort(),
    },
  ],
])('leaves no row or file after %s', async (code, text, options) => {
  const services = await openTestServices();
  const { files } = services.adapters;
  await expect(importText(services, text, options)).rejects.toMatchObject({
    code,
  });
  expect(await listMapOverlays(services.database)).toEqual([]);
  expect(await files.listDirectory(getTemporaryRoot(files))).toEqual([]);
});
