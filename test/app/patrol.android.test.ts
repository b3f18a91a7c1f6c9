import {
  expectNoView,
  expectView,
  findView,
  pressViews,
  renderApp,
  restartApp,
} from './support/renderApp';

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
