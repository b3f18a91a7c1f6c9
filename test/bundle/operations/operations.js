import {
  createOverlayIndex,
  queryOverlayGeometry,
} from '../../../src/domain/map/overlayIndex';
import { listSpeciesSuggestions } from '../../../src/domain/species/speciesSuggestions';
import { searchSuggestions } from '../../../src/domain/suggestions/searchSuggestions';
import { createI18n } from '../../../src/i18n/createI18n';
import { loadMapOverlay } from '../../../src/repositories/mapOverlayRepository';
import { loadRecordPage } from '../../../src/repositories/recordListRepository';
import { createRestoreTarget } from '../../../src/services/backup/restoreTarget';
import { backUpToDrive } from '../../../src/usecases/backUpToDrive';
import { backUpToFile } from '../../../src/usecases/backUpToFile';
import { generateReport } from '../../../src/usecases/generateReport';
import { importMapOverlay } from '../../../src/usecases/importMapOverlay';
import { importPhotos } from '../../../src/usecases/importPhotos';
import { restoreFromDrive } from '../../../src/usecases/restoreFromDrive';
import { restoreFromFile } from '../../../src/usecases/restoreFromFile';
import { saveRecord } from '../../../src/usecases/saveRecord';
import { openRemoteServices } from './openRemoteServices';

export { parseCoordinates } from '../../../src/domain/parsing/parseCoordinates';
export {
  parseDecimal,
  parseInteger,
} from '../../../src/domain/parsing/parseNumber';
export { formatDateTime } from '../../../src/domain/time/formatDate';

const task = { onProgress() {}, askUser: async () => 'confirm' };

const USE_CASES = {
  saveRecord,
  generateReport,
  backUpToFile: services => backUpToFile(services, task),
  backUpToDrive: services =>
    backUpToDrive(services, { ...task, signal: new AbortController().signal }),
  restoreFromFile: services =>
    restoreFromFile(createRestoreTarget(services), task),
  restoreFromDrive: services =>
    restoreFromDrive(createRestoreTarget(services), task),
  searchRecords: ({ database }, filter) =>
    loadRecordPage(database, filter, { limit: 10 }),

  cancelReport(services, request) {
    const controller = new AbortController();
    return generateReport(services, {
      ...request,
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });
  },

  async importPickedPhotos(services) {
    const photos = [];
    await importPhotos(services, {
      pickImages: services.adapters.gallery.pickFromGallery,
      maxCount: 6,
      onPhoto: photo => photos.push(photo),
    });
    return photos;
  },

  async importAndTileOverlay(services, viewport) {
    const { id } = await importMapOverlay(services, {});
    const index = createOverlayIndex(
      (await loadMapOverlay(services.database, id)).geoJson,
    );
    return { labels: index.labels, ...queryOverlayGeometry([index], viewport) };
  },
};

export async function runUseCase(name, input) {
  return USE_CASES[name](await openRemoteServices(), input);
}

export function translateKey(language, key, values) {
  return createI18n(language).t(key, values);
}

export function searchSpecies(text, speciesKind, language) {
  return searchSuggestions(text, listSpeciesSuggestions(speciesKind, language));
}

export function hasGlobal(path) {
  return (
    path.split('.').reduce((value, name) => value?.[name], global) !== undefined
  );
}
