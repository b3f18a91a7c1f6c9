import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { insertSampleRecords } from '../../dev/sampleData/insertSampleRecords';
import { RECORD_TYPES } from '../../src/domain/records/record';
import { updatePreferences } from '../../src/usecases/settings/updatePreferences';
import { populateUserData } from '../support/backupFixtures';
import { getOverlayFixturePath } from '../support/mapOverlayFixtures';
import { buildTestRecord, TEST_LOCATION } from '../support/recordFixtures';
import {
  expectView,
  findView,
  pressViews,
  renderApp,
  typeText,
} from './support/renderApp';

/** Opens Home in Gujarati and the dark palette, with data in every table. */
function renderPopulatedApp() {
  return renderApp(async services => {
    await populateUserData(services);
    await updatePreferences(services, { colorScheme: 'dark' });
  });
}

describe(`on ${Platform.OS}`, () => {
  it('renders the first launch and its restore screen', async () => {
    await renderApp(() => undefined);
    await expectView('field-designation');
    await pressViews('profile-restore');
    await expectView('restore-file');
  });

  it('renders the recovery screen', async () => {
    await renderApp(({ adapters }) => {
      adapters.sql.openConnection = () =>
        Promise.reject(new Error('database disk image is malformed'));
    });
    await pressViews('recovery-start-empty');
    await expectView('dialog');
  });

  it.each(RECORD_TYPES)(
    'renders the list, detail and form of a %s',
    async recordType => {
      await renderPopulatedApp();
      await pressViews(`tile-${recordType}`, 'filter-custom', 'sheet-close');
      await pressViews(
        'record-row',
        'record-share-text',
        'sheet-close',
        'record-edit',
      );
      await expectView('record-form');
    },
  );

  it('renders the drafts, and the errors of a form', async () => {
    await renderPopulatedApp();
    await pressViews('tile-tree', 'record-add');
    await typeText('field-species', 'સા');
    await pressViews('suggestion-species', 'record-save');
    await expectView('error-girthCm');
    await pressViews('header-back', 'header-back', 'open-drafts');
    await expectView('draft-row');
  });

  it('renders the camera and the viewer of its photo', async () => {
    await renderApp();
    await pressViews('tile-sighting', 'record-add', 'photo-camera');
    await expectView('camera');
    await expectView('camera-stamp');
    await pressViews('camera-shutter', 'camera-last-photo');
    await expectView('photo-viewer');
    await expectView('photo-zoom');
  });

  it('renders the map and its sheets', async () => {
    const { documents } = await renderPopulatedApp();
    documents.pickedPaths = [getOverlayFixturePath('beat.kml')];
    await pressViews('open-map');
    await expectView('map-view');
    await pressViews('map-cluster');
    await expectView('map-record-list');
    for (const testId of [
      'map-filter',
      'map-go-to',
      'map-my-location',
      'map-layers',
    ]) {
      await pressViews('sheet-close', testId);
    }
    await pressViews(
      'map-open-overlays',
      'overlay-rename',
      'sheet-close',
      'overlay-import',
    );
    await expectView('map-overlay-point');
  });

  it('names the pins of a release and of a damaged record', async () => {
    await renderApp(async services => {
      await insertSampleRecords(services, [
        buildTestRecord('tree', { location: { ...TEST_LOCATION, lat: 21 } }),
        buildTestRecord('rescue', {
          releaseLocation: { ...TEST_LOCATION, lat: 21.3 },
        }),
      ]);
      await services.database.execute(
        "UPDATE records SET data = json_remove(data, '$.species') WHERE type = 'tree'",
      );
    });
    await pressViews('open-map');
    await expectView('map-view');
    expect(await screen.findByLabelText(/^Damaged record: Tree/)).toBeTruthy();
    expect(screen.getByLabelText('Release point')).toBeTruthy();
    expect(screen.getAllByTestId('map-pin')).toHaveLength(3);
  });

  it('renders the reports', async () => {
    await renderPopulatedApp();
    await pressViews(
      'open-reports',
      'field-recordType-tourDiary',
      'report-choose-record',
      'sheet-close',
      'field-period-lastMonth',
    );
    await pressViews('missing-dates', /^calendar-.*-01$/);
    await expectView('day-tour');
    await pressViews('sheet-close', 'header-back');
    await pressViews(
      'header-back',
      'tile-rescue',
      'record-row',
      'record-export-pdf',
    );
    await expectView('report-ready');
  });

  it('renders Settings, the profile popup and About', async () => {
    await renderPopulatedApp();
    await pressViews('open-settings', 'open-profile');
    expect(await findView('field-range')).toHaveDisplayValue('તાલાળા');
    await pressViews('sheet-close', 'open-about');
    await expectView('about');
  });
});
