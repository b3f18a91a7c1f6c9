import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  expectView,
  findView,
  layOutView,
  pressViews,
  renderApp,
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
