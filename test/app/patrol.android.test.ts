import { waitFor } from '@testing-library/react-native';
import { insertSampleRecords } from '../../dev/sampleData/insertSampleRecords';
import { createI18n } from '../../src/i18n/createI18n';
import { loadPatrol } from '../../src/repositories/patrol/patrolRepository';
import { createAppRuntime } from '../../src/services/appRuntime';
import { endPatrol } from '../../src/usecases/patrol/endPatrol';
import { setClock } from '../support/followUpFixtures';
import { openTestServices } from '../support/openTestServices';
import { saveTestRecord } from '../support/recordFixtures';
import {
  expectNoView,
  expectView,
  findView,
  mountApp,
  pressViews,
  renderApp,
  restartApp,
} from './support/renderApp';
import { changeAppState } from './support/systemEvents';

it('keeps only the times on request, and does not ask at the next start', async () => {
  const { gps, backgroundLocation } = await renderApp();
  await pressViews('patrol-start', 'dialog-alternative');
  await expectView('patrol-duration');
  await expectNoView('patrol-distance');
  expect(gps.watchStartCount).toBe(0);
  await pressViews('patrol-end');
  expect((await findView('field-distanceKm')).props.value).toBe('');

  await pressViews('header-back', 'patrol-start');
  await expectView('patrol-duration');
  expect(backgroundLocation.notification).toBeNull();
});

it('stops the service during a pause, also after a restart, until Resume', async () => {
  const adapters = await renderApp();
  const { backgroundLocation } = adapters;
  await pressViews('patrol-start', 'dialog-confirm', 'patrol-pause');
  await expectView('patrol-resume');
  await restartApp(adapters);
  await expectView('patrol-resume');
  expect(backgroundLocation.notification).toBeNull();
  await pressViews('patrol-resume');
  await expectView('patrol-pause');
  expect(backgroundLocation.notification).not.toBeNull();
  await pressViews('patrol-end');
  await expectView('field-distanceKm');
  expect(backgroundLocation.notification).toBeNull();
});

it('stores a patrol that began on a full disk when the user returns from freeing space', async () => {
  const runtime = createAppRuntime((await openTestServices()).adapters);
  const services = await runtime.openServices(jest.fn());
  await insertSampleRecords(services, []);
  mountApp(runtime);
  await pressViews('patrol-start');
  const spy = jest
    .spyOn(services.database, 'runTransaction')
    .mockRejectedValue(new Error('SQLITE_FULL'));
  await pressViews('dialog-alternative');
  await expectView('error-banner');

  await changeAppState('background');
  spy.mockRestore();
  await changeAppState('active');
  await expectNoView('error-banner');
  expect((await loadPatrol(services.database)).patrol.status).toBe('timesOnly');
});

it('takes the next day’s records out of a forgotten patrol without a route', async () => {
  await renderApp(async services => {
    await insertSampleRecords(services, []);
    for (const [observedAt, species] of [
      ['2026-03-10T13:00:00+05:30', 'Leopard'],
      ['2026-03-11T07:00:00+05:30', 'Sambar'],
    ]) {
      await saveTestRecord(services, 'sighting', { observedAt, species });
    }
    setClock('2026-03-10');
    await services.patrolRecorder.startPatrol(null);
    jest.setSystemTime(new Date('2026-03-11T17:00:00+05:30'));
    await endPatrol(services, {
      t: createI18n('en').t,
      language: 'en',
      girthUnit: 'cm',
    });
    jest.useRealTimers();
  });
  await pressViews('open-drafts');
  const input = await findView('field-workDone');
  expect(input.props.value).toMatch(/^Sightings \(2\)/);

  await pressViews('field-endsNextDay');
  await waitFor(() =>
    expect(input.props.value).toBe(
      'Sightings (1): Leopard × 1 (Direct sighting)',
    ),
  );
});
