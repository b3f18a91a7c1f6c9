import { queryOverlayGeometry } from '../../../src/domain/map/overlayGeometry';
import { selectVisibleLabels } from '../../../src/domain/map/overlayLabels';
import { listSpeciesSuggestions } from '../../../src/domain/species/speciesSuggestions';
import { searchSuggestions } from '../../../src/domain/suggestions/searchSuggestions';
import { createI18n } from '../../../src/i18n/createI18n';
import { parseRegisterFile } from '../../../src/services/imports/parseRegisterFile';
import { loadOverlayIndex } from '../../../src/services/map/overlayStore';
import { loadRecordPage } from '../../../src/repositories/records/recordListRepository';
import { createRestoreTarget } from '../../../src/services/backup/restore/restoreTarget';
import { backUpToDrive } from '../../../src/usecases/backup/backUpToDrive';
import { backUpToFile } from '../../../src/usecases/backup/backUpToFile';
import { generateReport } from '../../../src/usecases/reports/generateReport';
import { importMapOverlay } from '../../../src/usecases/map/importMapOverlay';
import { importPhotos } from '../../../src/usecases/photos/importPhotos';
import { restoreFromDrive } from '../../../src/usecases/backup/restoreFromDrive';
import { restoreFromFile } from '../../../src/usecases/backup/restoreFromFile';
import { saveRecord } from '../../../src/usecases/records/saveRecord';
import { receiveStaffFile } from '../../../src/usecases/staff/receiveStaffFiles';
import { sendStaffFile } from '../../../src/usecases/staff/sendStaffFile';
import { openRemoteServices } from './openRemoteServices';

export { parseCoordinates } from '../../../src/domain/parsing/parseCoordinates';
export {
  parseDecimal,
  parseInteger,
} from '../../../src/domain/parsing/parseNumber';
export { calculateTrackDistanceM } from '../../../src/domain/patrol/trackFilter';
export { formatDateTime } from '../../../src/domain/time/formatDate';

const task = { onProgress() {}, askUser: async () => 'confirm' };

const USE_CASES = {
  saveRecord,
  generateReport,
  receiveStaffFile,
  sendStaffFile: (services, request) =>
    sendStaffFile(services, { ...request, t: createI18n('gu').t }),
  backUpToFile: services => backUpToFile(services, task),
  backUpToDrive: services =>
    backUpToDrive(services, { ...task, signal: new AbortController().signal }),
  restoreFromFile: services =>
    restoreFromFile(createRestoreTarget(services), task),
  restoreFromDrive: services =>
    restoreFromDrive(createRestoreTarget(services), task),
  async listRecords({ database }, filter) {
    const items = await loadRecordPage(database, filter, { limit: 5000 });
    return items.map(({ record }) => record);
  },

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
    const overlay = await importMapOverlay(services, {});
    const overlays = [
      { ...overlay, index: await loadOverlayIndex(services, overlay) },
    ];
    return {
      labels: selectVisibleLabels(overlays, viewport, 10),
      ...queryOverlayGeometry(overlays, viewport),
    };
  },
};

export async function runUseCase(name, input) {
  return USE_CASES[name](await openRemoteServices(), input);
}

export function parseTreeRegister(byteValues) {
  return parseRegisterFile('', Uint8Array.from(byteValues), 'tree');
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
