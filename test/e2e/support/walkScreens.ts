import {
  expect,
  fillFields,
  getControl,
  openFreshApp,
  PROFILE_INPUTS,
  returnToHome,
  saveForm,
  tapControls,
  updateSimulation,
} from './app';
import { modifyDatabase } from './backup';
import { importOverlay } from './map';
import { openCamera, pressShutter } from './photos';

// Typed values are Gujarati, so that any English word on a Gujarati screen comes from the app.
const PROFILE = {
  ...PROFILE_INPUTS,
  name: 'નમૂના વનપાલ',
  staffId: '1001',
  circle: 'જૂનાગઢ',
  division: 'ગીર પશ્ચિમ',
  range: 'સાસણ',
};
const INPUTS = {
  tree: {
    species: 'સાગ',
    girthCm: '314',
    heightM: '20',
    condition: 'healthy',
    compartment: '12',
    treeNumber: '1',
  },
  tourDiary: {
    fromPlace: 'સાસણ',
    toPlace: 'ડેડકડી',
    mode: 'foot',
    purpose: 'ફેરણું',
  },
  sighting: { species: 'સિંહ', count: '3', evidence: 'direct' },
  livestockKill: {
    ownerName: 'માલિક 1',
    village: 'તાલાલા',
    livestockType: 'cow',
    number: '1',
  },
  rescue: { species: 'દીપડો', reason: 'well_fall' },
};
const BOUNDARY = JSON.stringify({
  type: 'Polygon',
  coordinates: [
    [
      [70.8225, 21.123],
      [70.8255, 21.1225],
      [70.826, 21.1258],
      [70.823, 21.1262],
      [70.8225, 21.123],
    ],
  ],
});

async function walkSetup(page, visitScreen) {
  await visitScreen('profile-setup', 'profile-save');
  await visitScreen('restore', 'restore', 'profile-restore');
  await tapControls(page, 'header-back');
  await fillFields(page, PROFILE);
  await visitScreen('home-empty', 'backup-status', 'profile-save');
}

async function walkTreeEntry(page, visitScreen) {
  await visitScreen('list-empty', 'record-add', 'tile-tree');
  await visitScreen(
    'form-errors',
    'error-species',
    'record-add',
    'record-save',
  );
  await fillFields(page, INPUTS.tree);
  await openCamera(page);
  await visitScreen('camera', 'camera-stamp');
  await pressShutter(page);
  await visitScreen('form-tree', 'photo-thumbnail');
  await visitScreen('tally', 'tally-tree', 'record-save-next');
  await returnToHome(page);
  await visitScreen('detail-tree', 'photo-carousel', 'recent-record');
  await visitScreen('photo-viewer', 'photo-viewer', 'photo-open');
  await visitScreen(
    'share-text',
    'share-text-send',
    'header-back',
    'record-share-text',
  );
  await tapControls(page, 'sheet-close');
}

async function walkOtherRecords(page, visitScreen) {
  for (const type of ['tourDiary', 'sighting', 'livestockKill', 'rescue']) {
    await tapControls(page, `tile-${type}`, 'record-add', 'more-details');
    await fillFields(page, INPUTS[type]);
    await visitScreen(`form-${type}`, 'location-value');
    await saveForm(page);
    await visitScreen(`detail-${type}`, 'mini-map');
    await visitScreen(`list-${type}`, 'record-row', 'header-back');
    await tapControls(page, 'record-add');
    await fillFields(page, INPUTS[type]);
    await returnToHome(page);
  }
  await visitScreen('home', 'follow-up-rescue');
  await visitScreen('drafts', 'draft-row', 'open-drafts');
}

async function walkMap(page, visitScreen) {
  await visitScreen('map-tiles', 'map-cluster', 'open-map');
  await visitScreen('map-layers', 'map-open-overlays', 'map-layers');
  await tapControls(page, 'sheet-close', 'header-back');
  await updateSimulation(page, { tileMode: 'noKey' });
  await tapControls(page, 'open-map', 'map-layers', 'map-open-overlays');
  await importOverlay(page, 'બીટની હદ.geojson', BOUNDARY);
  await expect(getControl(page, 'overlay-import')).toBeHidden();
  await visitScreen(
    'map-overlays',
    'overlay-row',
    'map-layers',
    'map-open-overlays',
  );
  await visitScreen('map-offline', 'map-offline', 'overlay-show');
  await visitScreen('map-filter', 'map-filter-done', 'map-filter');
  await visitScreen(
    'map-go-to',
    'map-go-to-submit',
    'map-filter-done',
    'map-go-to',
  );
  await tapControls(page, 'sheet-close');
}

async function walkReports(page, visitScreen) {
  await visitScreen(
    'reports',
    'report-count',
    'open-reports',
    'field-recordType-tourDiary',
  );
  await visitScreen('report-ready', 'report-ready', 'report-generate');
}

async function walkSettings(page, visitScreen) {
  await visitScreen('settings', 'backup-drive', 'open-settings');
  await visitScreen('profile', 'profile-save', 'open-profile');
  await visitScreen('about', 'about', 'sheet-close', 'open-about');
  await visitScreen('backup-file', 'file-save', 'header-back', 'backup-file');
  await visitScreen('backup-saved', 'backup-result', 'file-save');
  await visitScreen('backup-drive', 'drive-sign-out', 'backup-drive');
  await visitScreen('restore-dialog', 'dialog', 'restore-drive');
  await tapControls(page, 'dialog-cancel');
}

/** Opens every screen from a fresh install, and calls inspectScreen(screenName) on each. */
export async function walkScreens(page, simulation, inspectScreen) {
  async function visitScreen(screenName, readyTestId, ...tappedTestIds) {
    await tapControls(page, ...tappedTestIds);
    await expect(getControl(page, readyTestId).first()).toBeVisible();
    await expect(getControl(page, 'loading')).toHaveCount(0);
    await inspectScreen(screenName);
  }

  await openFreshApp(page, simulation);
  for (const walkFeature of [
    walkSetup,
    walkTreeEntry,
    walkOtherRecords,
    walkMap,
    walkReports,
    walkSettings,
  ]) {
    await walkFeature(page, visitScreen);
    await returnToHome(page);
  }
  await modifyDatabase(page, 'PRAGMA user_version = 99');
  await visitScreen('recovery', 'recovery');
}
