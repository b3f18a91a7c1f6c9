import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createReading } from '../../../test/support/createReading';
import { renderLocationField } from '../../../test/support/renderLocationField';

const GPS_LOCATION = { ...createReading(0, 30), source: 'gps' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const pressControl = testId => fireEvent.press(screen.getByTestId(testId));
const typeText = text =>
  fireEvent.changeText(screen.getByTestId('field-coordinates'), text);
const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

function expectLocation(field, northM, accuracyM) {
  expect(field.input.location).toMatchObject({
    lat: expect.closeTo(createReading(northM, accuracyM).lat, 6),
    accuracyM,
  });
}

describe('the line', () => {
  const getLine = () => screen.getByTestId('location-line');

  it('stays collapsed while GPS supplies the location, and still asks about a poor fix', async () => {
    const field = await renderLocationField({ isCollapsed: true });
    expect(screen.getByText('Waiting for GPS…')).toBeVisible();
    field.emitFix(0, 80);
    pressControl('location-accept');
    expect(getLine()).toBeCollapsed();
    expect(screen.getByText('GPS · ±80 m (low accuracy)')).toBeVisible();
  });

  it.each([
    ['an error', { error: 'This is required.' }],
    ['unreadable text', { input: { typedText: '21.' } }],
    [
      'an empty draft, which GPS does not fill',
      { canFillAutomatically: false },
    ],
  ])('expands by itself for %s', async (_, props) => {
    await renderLocationField({ isCollapsed: true, ...props });
    expect(getLine()).toBeExpanded();
  });

  it('expands by itself to offer a fix that comes too late', async () => {
    const field = await renderLocationField({ isCollapsed: true });
    await advanceTime(120000);
    field.emitFix(0, 6);
    expect(getLine()).toBeExpanded();
  });
});

describe('automatic filling', () => {
  it('refines only with a better fix inside the first accuracy circle', async () => {
    const field = await renderLocationField();
    field.emitFix(0, 30);
    field.emitFix(5, 40);
    expectLocation(field, 0, 30);
    field.emitFix(25, 20);
    field.emitFix(40, 4);
    expectLocation(field, 25, 20);
    expect(field.input.isAutomatic).toBe(true);
  });

  it.each([
    ['two minutes', () => advanceTime(120000)],
    ['a sleep', () => jest.setSystemTime(Date.now() + 600000)],
  ])('only offers the fix after %s', async (_, passTime) => {
    const field = await renderLocationField();
    await passTime();
    field.emitFix(0, 6);
    expect(field.input.location).toBeNull();
    pressControl('location-use-gps');
    expectLocation(field, 0, 6);
    expect(field.input.isAutomatic).toBe(false);
  });

  it.each([
    ['a saved record', false, { location: GPS_LOCATION }],
    ['a draft', false, { location: GPS_LOCATION, isAutomatic: true }],
    ['an empty draft', false, { location: null }],
    ['a picked point', true, { location: { ...GPS_LOCATION, source: 'map' } }],
    ['typed text', true, { location: null, typedText: '21.' }],
  ])('leaves %s unchanged', async (_, canFillAutomatically, input) => {
    const field = await renderLocationField({ input, canFillAutomatically });
    field.emitFix(1, 3);
    expect(field.input).toMatchObject(input);
  });

  it('fills a remounted form from the running watch, and keeps the acceptance', async () => {
    const input = { isAccuracyAccepted: true };
    const field = await renderLocationField({ input });
    field.emitFix(0, 80);
    field.emitFix(200, 90);
    field.remountForm();
    expectLocation(field, 200, 90);
    expect(field.input).toMatchObject(input);
    expect(field.gps.watchStartCount).toBe(1);
  });

  it('does not refill a cleared location', async () => {
    const field = await renderLocationField({ isRequired: false });
    field.emitFix(0, 6);
    pressControl('location-clear');
    field.emitFix(0, 4);
    expect(field.input.location).toBeNull();
  });

  it('never takes a mock location by itself', async () => {
    const field = await renderLocationField();
    act(() => field.gps.emitReading({ isMocked: true }));
    expect(field.input.location).toBeNull();
    expect(screen.getByTestId('location-mock')).toBeVisible();
  });
});

describe('actions', () => {
  it('refines after Wait until the accuracy is good, and then stops', async () => {
    const field = await renderLocationField({ canFillAutomatically: false });
    pressControl('location-use-gps');
    field.emitFix(0, 120);
    pressControl('location-wait');
    field.emitFix(20, 70);
    expect(screen.getByTestId('gps-task')).toBeVisible();
    field.emitFix(30, 9);
    field.emitFix(31, 4);
    expectLocation(field, 30, 9);
  });

  it('ends a pending GPS request when the user types', async () => {
    const field = await renderLocationField();
    pressControl('location-use-gps');
    typeText('21.5, 70.5');
    field.emitFix(0, 6);
    expect(field.input).toMatchObject({
      location: null,
      typedText: '21.5, 70.5',
    });
  });

  it('ends a pending GPS request after two minutes', async () => {
    const field = await renderLocationField();
    pressControl('location-use-gps');
    await advanceTime(120000);
    field.emitFix(0, 6);
    expect(field.input.location).toBeNull();
  });

  it.each([
    ['takes the average of 20 fixes', 4, 8, [5, 8]],
    ['keeps a location that is better than the average', 4, 45, [0, 30]],
  ])('%s', async (_, northM, accuracyM, expectedLocation) => {
    const field = await renderLocationField({
      input: { location: GPS_LOCATION },
    });
    field.emitFix(northM, accuracyM);
    pressControl('location-improve');
    for (let index = 1; index < 20; index += 1) {
      field.emitFix(northM + 2 * (index % 2), accuracyM);
    }
    expectLocation(field, ...expectedLocation);
    expect(screen.queryByTestId('gps-task')).toBeNull();
  });

  it('does not refine an averaged location automatically', async () => {
    const field = await renderLocationField();
    field.emitFix(0, 8);
    pressControl('location-improve');
    for (let index = 1; index < 20; index += 1) {
      field.emitFix(0, 8);
    }
    field.emitFix(6, 7);
    expectLocation(field, 0, 8);
  });

  it('shows the distance instead of Improve accuracy once the user has left', async () => {
    const field = await renderLocationField();
    field.emitFix(0, 4);
    field.emitFix(450, 3);
    expect(screen.getByText('You are 450 m from this location.')).toBeVisible();
    expect(screen.queryByTestId('location-improve')).toBeNull();
  });

  it('restores a chosen location when the typed text is erased', async () => {
    await renderLocationField({ input: { location: GPS_LOCATION } });
    typeText('2');
    expect(screen.queryByTestId('location-value')).toBeNull();
    typeText('');
    expect(screen.getByText('21.124300, 70.824200')).toBeVisible();
  });

  it('restores the first point when the user has moved and erases the typed text', async () => {
    const field = await renderLocationField();
    field.emitFix(0, 6);
    typeText('2');
    field.emitFix(500, 4);
    typeText('');
    field.emitFix(500, 4);
    expectLocation(field, 0, 6);
    expect(field.input.isAutomatic).toBe(true);
  });

  it('waits for a new fix when the last one is 5 s old', async () => {
    const field = await renderLocationField({ canFillAutomatically: false });
    field.emitFix(0, 5);
    await advanceTime(5000);
    pressControl('location-use-gps');
    expect(field.input.location).toBeNull();
    field.emitFix(330, 8);
    expectLocation(field, 330, 8);
  });

  it('says that Wait found nothing better, and offers the choice again', async () => {
    const field = await renderLocationField({ isCollapsed: true });
    field.emitFix(0, 120);
    pressControl('location-wait');
    await advanceTime(120000);
    expect(screen.getByText(/still poor after two minutes/)).toBeVisible();
    expect(screen.getByTestId('location-wait')).toBeVisible();
    pressControl('location-accept');
    expect(screen.queryByTestId('location-wait-timeout')).toBeNull();
  });
});

it('stops the watch in the background, and shows a denial made meanwhile in place of "Waiting for GPS"', async () => {
  AppState.addEventListener.mockClear();
  const { gps } = await renderLocationField();
  const changeAppState = state =>
    act(async () => {
      AppState.currentState = state;
      AppState.addEventListener.mock.calls.forEach(([, listener]) =>
        listener(state),
      );
    });
  await changeAppState('background');
  expect(gps.activeWatch).toBeNull();
  gps.permission = 'denied';
  await changeAppState('active');
  expect(screen.getByText('Allow location')).toBeVisible();
  pressControl('location-use-gps');
  await advanceTime(0);
  expect(screen.getByText('Allow location')).toBeVisible();
  expect(screen.queryByText('Waiting for GPS…')).toBeNull();
});

it('updates the live accuracy without re-rendering the rest of the field', async () => {
  const field = await renderLocationField();
  field.emitFix(0, 5);
  const getInputCallback = () =>
    screen.getByTestId('field-coordinates').props.onChangeText;
  const initialCallback = getInputCallback();
  field.emitFix(1, 7.2);
  expect(screen.getByText('GPS now: ±8 m')).toBeVisible();
  expect(getInputCallback()).toBe(initialCallback);
});
