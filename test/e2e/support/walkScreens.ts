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
import { walkImport } from './imports';
import { dragMap, importBaseMap, importOverlay } from './map';
import { capturePhoto, openCamera, pressShutter } from './photos';
import { buildStaffFile, openWithApp } from './staff';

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
    startTime: '00:00',
    endTime: '23:59',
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

async function walkHomeCamera(page, visitScreen) {
  await visitScreen(
    'camera-caption',
    'field-caption',
    'home-camera',
    'camera-caption',
  );
  await tapControls(page, 'caption-done');
  await capturePhoto(page);
  await visitScreen('photo-set', 'photo-type-tree', 'camera-done');
  await visitScreen('home-unfiled', 'unfiled-photos', 'photo-later');
  await tapControls(page, 'unfiled-photos', 'photo-discard', 'dialog-confirm');
  await expect(getControl(page, 'home')).toBeVisible();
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
  await visitScreen('tally-totals', 'tally-totals', 'tally-finish');
  await visitScreen('volume-methods', 'form-factor', 'open-volume-methods');
  await visitScreen(
    'volume-table',
    'error-source',
    'volume-table-add',
    'volume-table-save',
  );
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
  await visitScreen('pending-claims', 'record-row', 'follow-up-livestockKill');
  await visitScreen(
    'selection',
    'selection-change',
    'selection-start',
    'selection-all',
  );
  await visitScreen('bulk-change', 'selection-save', 'selection-change');
  await tapControls(page, 'sheet-close');
  await returnToHome(page);
  await visitScreen('drafts', 'draft-row', 'open-drafts');
}

async function walkDiary(page, visitScreen) {
  await visitScreen('patrol-consent', 'dialog', 'patrol-start');
  await visitScreen('patrol', 'patrol-distance', 'dialog-confirm');
  await visitScreen('patrol-entry', 'patrol-summary', 'patrol-end');
  await returnToHome(page);
  await visitScreen(
    'calendar',
    'calendar-legend',
    'tile-tourDiary',
    'open-calendar',
    'calendar-previous',
  );
  const firstDateId = /^calendar-\d{4}-\d\d-01$/;
  await visitScreen('calendar-day', 'day-leave', firstDateId);
  await visitScreen(
    'calendar-selection',
    'calendar-mark',
    'sheet-close',
    'calendar-select',
    firstDateId,
  );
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
  await visitScreen('map-guidance', 'map-target', 'map-go-to-crosshair');
  await visitScreen(
    'map-tools',
    'map-tool-length',
    'map-target-clear',
    'map-tools',
  );
  await tapControls(page, 'map-tool-length', 'measure-add-crosshair');
  await dragMap(page, -40, 0);
  await visitScreen('map-measure', 'measure-result', 'measure-add-crosshair');
  await visitScreen('map-measure-save', 'measure-save', 'measure-finish');
  await tapControls(page, 'sheet-close', 'map-layers', 'map-open-base-maps');
  await importBaseMap(page);
  await visitScreen(
    'map-base-maps',
    'base-map-row',
    'map-layers',
    'map-open-base-maps',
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
  await visitScreen('pdf-preview', 'pdf-page-number', 'file-view');
  await visitScreen(
    'summary',
    'summary-months',
    'header-back',
    'open-summary',
    'summary-type-livestockKill',
  );
  await visitScreen('summary-ranking', 'summary-row', 'summary-chart-village');
}

async function walkStaff(page, visitScreen) {
  await visitScreen('staff-send', 'staff-share', 'open-reports', 'staff-send');
  await tapControls(page, 'sheet-close');
  const guard = { ...PROFILE, staffId: '1002', beat: 'દેડકડી' };
  await openWithApp(page, '1', buildStaffFile(guard, '2026-03-10'));
  await visitScreen('staff', 'staff-member');
  await visitScreen(
    'staff-record',
    'value-author',
    'staff-member',
    'record-row',
  );
  await tapControls(page, 'sheet-close');
}

async function walkSettings(page, visitScreen) {
  await visitScreen('settings', 'backup-drive', 'open-settings');
  await visitScreen('postings', 'posting-row', 'open-postings');
  await visitScreen('profile', 'profile-save', 'header-back', 'open-profile');
  await visitScreen('about', 'about', 'sheet-close', 'open-about');
  await visitScreen('error-log', 'error-log-empty', 'open-error-log');
  await tapControls(page, 'header-back');
  await visitScreen('backup-file', 'file-save', 'header-back', 'backup-file');
  await visitScreen('backup-saved', 'backup-result', 'file-save');
  await visitScreen('backup-drive', 'drive-sign-out', 'backup-drive');
  await visitScreen('restore-list', 'backup-open-0', 'restore-drive');
  await visitScreen('restore-merge', 'restore-merge', 'backup-open-0');
  await visitScreen('restore-dialog', 'dialog', 'restore-replace');
  await visitScreen(
    'storage',
    'storage-records',
    'dialog-cancel',
    'open-storage',
  );
  await tapControls(page, 'header-back');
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
    walkHomeCamera,
    walkTreeEntry,
    walkOtherRecords,
    walkDiary,
    walkMap,
    walkReports,
    walkSettings,
    walkImport,
    walkStaff,
  ]) {
    await walkFeature(page, visitScreen);
    await returnToHome(page);
  }
  await modifyDatabase(page, 'PRAGMA user_version = 99');
  await visitScreen('recovery', 'recovery');
}
