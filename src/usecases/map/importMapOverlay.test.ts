import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { listCurrentFileIds } from '../../../test/support/listCurrentFileIds';
import {
  buildBoundaryKml,
  buildCompartmentKml,
  readOverlayFixture,
} from '../../../test/support/mapOverlayFixtures';
import {
  openTestServices,
  restartTestServices,
} from '../../../test/support/openTestServices';
import { listMapOverlays } from '../../repositories/map/mapOverlayRepository';
import { loadContentBounds } from '../../repositories/map/mapRecordRepository';
import { loadOverlayGeometry } from '../../services/map/overlayStore';
import { parseMapOverlay } from '../../services/map/parseMapOverlay';
import { getTemporaryRoot } from '../../services/storage/directories';
import { endUndo, undoChange } from '../../services/storage/undo';
import { removeMapOverlay, updateMapOverlay } from './editMapOverlay';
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
  await importText(services, kml);
  const restartedServices = await restartTestServices(services);
  const { database } = restartedServices;
  const [overlay] = await listMapOverlays(database);
  expect(overlay).toMatchObject({ name: 'Sasan beat', isVisible: true });
  expect(await loadOverlayGeometry(restartedServices, overlay)).toMatchObject(
    JSON.parse(readOverlayFixture('beat.geojson')),
  );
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
  const otherOverlay = await importText(services, kml.replace('Fire', 'Cut'));
  await updateMapOverlay(services, { id, name: ' "દેડકડી" 1 ' });
  await updateMapOverlay(services, { id, isVisible: false });
  await expect(updateMapOverlay(services, { id, name: ' ' })).rejects.toThrow();
  expect(await listMapOverlays(services.database)).toMatchObject([
    { name: '"દેડકડી" 1', isVisible: false },
    { name: 'Sasan beat', isVisible: true },
  ]);
  await endUndo(services, await removeMapOverlay(services, id));
  expect(await listCurrentFileIds(services)).toEqual([
    otherOverlay.geometry.id,
  ]);
});

it('restores a removed overlay with its geometry on Undo', async () => {
  const services = await openTestServices();
  const overlay = await importText(services, kml);
  const expectedGeometry = await loadOverlayGeometry(services, overlay);
  const undoId = await removeMapOverlay(services, overlay.id);
  await services.fileStore.deleteUnreferencedFiles();
  await undoChange(services, undoId);
  const [restoredOverlay] = await listMapOverlays(services.database);
  expect(await loadOverlayGeometry(services, restoredOverlay)).toEqual(
    expectedGeometry,
  );
});

it('shows and repairs the existing overlay when the same shapes are imported again', async () => {
  const services = await openTestServices();
  const { id, geometry } = await importText(services, kml);
  await updateMapOverlay(services, { id, name: 'My beat' });
  await updateMapOverlay(services, { id, isVisible: false });
  await updateMapOverlay(services, {
    id,
    columns: { village: '', label: 'Beat' },
  });
  await updateMapOverlay(services, { id, columns: { label: null } });
  writeFileSync(services.fileStore.getFilePath('geometry', geometry.id), '{');
  const overlay = await importText(services, `\n${kml}`);
  expect(overlay).toMatchObject({ id, isDuplicate: true });
  expect(overlay.columns).toEqual({ village: '' });
  expect(await listMapOverlays(services.database)).toMatchObject([
    { name: 'My beat', isVisible: true },
  ]);
  expect(await loadOverlayGeometry(services, overlay)).toEqual(
    JSON.parse(readOverlayFixture('beat.geojson')),
  );
  expect(await listCurrentFileIds(services)).toHaveLength(1);
});

it.each([
  ['a long ring', buildBoundaryKml(50_000)],
  ['many features', buildCompartmentKml(30, 400)],
])('stores %s unchanged', async (_, text) => {
  const services = await openTestServices();
  expect(
    await loadOverlayGeometry(services, await importText(services, text)),
  ).toEqual((await parseMapOverlay('range.kml', Buffer.from(text))).value);
});

it('passes the name of an unknown coordinate system to its error', async () => {
  await expect(
    importText(await openTestServices(), '{"type":"Point","crs":"EPSG:4146"}'),
  ).rejects.toMatchObject({ values: { system: 'EPSG:4146' } });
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
