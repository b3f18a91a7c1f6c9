import { act, fireEvent, screen } from '@testing-library/react-native';
import { getOverlayFixturePath } from '../support/mapOverlayFixtures';
import {
  expectView,
  findView,
  layOutView,
  pressViews,
  renderApp,
  restartApp,
  typeText,
} from './support/renderApp';

/** Unlike pressViews it lays out no view, so the map still waits for its size. */
async function pressBeforeLayout(testId) {
  const view = await screen.findByTestId(testId);
  await act(async () => fireEvent.press(view));
}

it('opens a sheet that was requested before the map appeared', async () => {
  await renderApp();
  await pressViews('open-map');
  await pressBeforeLayout('map-go-to');
  expect(screen.queryByTestId('map-zoom-in')).toBeNull();
  await act(async () => layOutView(screen.getByTestId('map-view')));
  await expectView('map-go-to-submit');
});

it('disables "Use this point" until the map has appeared', async () => {
  await renderApp();
  await pressViews('tile-add-tree', 'location-line', 'location-pick-on-map');
  expect(await screen.findByTestId('map-use-point')).toBeDisabled();
  await findView('map-view');
  await expectView('map-zoom-in');
  expect(screen.getByTestId('map-use-point')).toBeEnabled();
});

it("disables a resumed measurement's crosshair button until the map has appeared", async () => {
  await renderApp();
  await pressViews('open-map', 'map-tools', 'map-tool-point');
  await expectView('measure-add-crosshair');
  await pressViews('header-back', 'open-map');
  expect(await screen.findByTestId('measure-add-crosshair')).toBeDisabled();
  await findView('map-view');
  await expectView('map-zoom-in');
  expect(screen.getByTestId('measure-add-crosshair')).toBeEnabled();
});

it('shows the file that it was opened for, and not an earlier guidance target', async () => {
  const { incomingFiles } = await renderApp();
  await pressViews('open-map', 'map-go-to');
  await typeText('field-coordinates', '23.5, 72.5');
  await pressViews('map-go-to-submit', 'header-back');
  await act(async () =>
    incomingFiles.openWithApp(getOverlayFixturePath('beat.kml')),
  );
  await findView('map-view');
  await expectView('map-target');
  await expectView('map-overlay-label');
});

it('saves a marked point after its sheet was closed and the app restarted', async () => {
  const adapters = await renderApp();
  await act(async () =>
    adapters.incomingFiles.openWithApp(getOverlayFixturePath('beat.kml')),
  );
  await findView('map-view');
  await pressViews('map-zoom-in', 'map-zoom-in', 'map-tools', 'map-tool-point');
  await pressViews('measure-add-crosshair');
  await typeText('field-overlayName', 'Waterhole');
  await pressViews('sheet-close');
  await restartApp(adapters);
  await pressViews('open-map');
  await expectView('measure-add-crosshair');
  expect(screen.getByTestId('measure-finish')).toBeEnabled();
  await pressViews('measure-finish', 'measure-save');
  await expectView('map-tools');
  await pressViews('map-overlays');
  await expectView('overlay-row');
  expect(await screen.findByText('Waterhole')).toBeOnTheScreen();
});

it('asks before it drops typed coordinates', async () => {
  await renderApp();
  await pressViews('open-map', 'map-go-to');
  await typeText('field-coordinates', '21.12');
  await pressViews('sheet-close', 'dialog-cancel');
  expect(await findView('field-coordinates')).toHaveDisplayValue('21.12');
});
