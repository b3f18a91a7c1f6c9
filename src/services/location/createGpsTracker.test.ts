import { createFakeGps } from '../../../test/adapters/location/createFakeGps';
import { createGpsTracker } from './createGpsTracker';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const advanceTime = (durationMs = 0) =>
  jest.advanceTimersByTimeAsync(durationMs);

async function startTracker(gpsChanges = {}) {
  const gps = Object.assign(createFakeGps(), gpsChanges);
  const tracker = createGpsTracker(gps);
  const releaseWatch = tracker.acquireWatch();
  await advanceTime();
  return { gps, tracker, releaseWatch };
}

async function leaveAndReturn(tracker) {
  tracker.setForeground(false);
  tracker.setForeground(true);
  await advanceTime();
}

describe('freshness', () => {
  it('keeps a fix current for 5 s and recent for 30 s, however accurate it was', async () => {
    const { gps, tracker } = await startTracker();
    gps.emitReading({ accuracyM: 4 });
    await advanceTime(4999);
    expect(tracker.getCurrentFix().accuracyM).toBe(4);
    await advanceTime(1);
    expect(tracker.getCurrentFix()).toBeNull();
    expect(tracker.getState()).toMatchObject({
      status: 'searching',
      fix: null,
    });
    await advanceTime(24999);
    expect(tracker.getRecentFix().accuracyM).toBe(4);
    await advanceTime(1);
    expect(tracker.getRecentFix()).toBeNull();
    expect(tracker.getState()).toEqual({ status: 'searching', fix: null });
    await advanceTime(270000);
    expect(tracker.getCurrentFix()).toBeNull();
    const laterReading = { lat: 21.12836, accuracyM: 15 };
    gps.emitReading(laterReading);
    expect(tracker.getCurrentFix()).toMatchObject(laterReading);
  });

  it('measures age from arrival, whatever the clocks say', async () => {
    const { gps, tracker } = await startTracker();
    gps.emitReading({ timestampMs: 0 });
    jest.setSystemTime(Date.now() + 86400000);
    expect(tracker.getCurrentFix()).toMatchObject({ timestampMs: 0 });
  });

  it('accepts a first fix after 45 s without having restarted the receiver', async () => {
    const { gps, tracker } = await startTracker();
    await advanceTime(45000);
    gps.emitReading();
    expect(tracker.getState().status).toBe('fixed');
    expect(gps.watchStartCount).toBe(1);
  });

  it.each([0, NaN])('stores accuracy %d as unknown', async accuracyM => {
    const { gps, tracker } = await startTracker();
    gps.emitReading({ accuracyM });
    expect(tracker.getCurrentFix().accuracyM).toBeNull();
  });

  it.each([{ lat: 0, lng: 0 }, { lat: NaN }, { lng: 181 }])(
    'ignores the invalid reading %j',
    async reading => {
      const { gps, tracker } = await startTracker();
      gps.emitReading(reading);
      expect(tracker.getCurrentFix()).toBeNull();
    },
  );
});

describe('lifetime', () => {
  it('hands the watch and its fix from one screen to the next', async () => {
    const { gps, tracker, releaseWatch } = await startTracker();
    gps.emitReading();
    releaseWatch();
    await advanceTime(1000);
    tracker.acquireWatch();
    tracker.acquireWatch()();
    expect(tracker.getState().status).toBe('fixed');
    await advanceTime(10000);
    expect(tracker.getRecentFix()).not.toBeNull();
    expect(gps.watchStartCount).toBe(1);
  });

  it('stops the watch and all timers after the last release', async () => {
    const { gps, releaseWatch } = await startTracker();
    gps.emitReading();
    releaseWatch();
    await advanceTime(3000);
    expect(gps.activeWatch).toBeNull();
    expect(jest.getTimerCount()).toBe(0);
  });

  it('stops and drops the fix at once in the background', async () => {
    const { gps, tracker } = await startTracker();
    gps.emitReading();
    tracker.setForeground(false);
    expect(gps.activeWatch).toBeNull();
    expect(tracker.getCurrentFix()).toBeNull();
  });

  it('starts one watch when the app leaves during the permission check', async () => {
    const gps = createFakeGps();
    const tracker = createGpsTracker(gps);
    tracker.acquireWatch();
    await leaveAndReturn(tracker);
    expect(gps.watchStartCount).toBe(1);
  });

  it('follows the location switch while the app stays in the foreground', async () => {
    const { gps, tracker } = await startTracker();
    gps.emitReading();
    gps.isEnabled = false;
    await advanceTime(8000);
    expect(tracker.getState()).toEqual({ status: 'locationOff', fix: null });
    gps.isEnabled = true;
    await advanceTime(1000);
    gps.emitReading();
    expect(tracker.getState().status).toBe('fixed');
  });

  it('retries after a failed permission check', async () => {
    const checkPermission = jest
      .fn(async () => 'granted')
      .mockRejectedValueOnce(new Error('no activity'));
    const { gps } = await startTracker({ checkPermission });
    await advanceTime(1000);
    expect(gps.watchStartCount).toBe(1);
  });
});

describe('a background reference', () => {
  const BACKGROUND = { runsInBackground: true };

  it('keeps the one watch running, which then stops at once despite a screen', async () => {
    const { gps, tracker } = await startTracker();
    const releaseWatch = tracker.acquireWatch(BACKGROUND);
    await leaveAndReturn(tracker);
    tracker.setForeground(false);
    const listener = jest.fn();
    tracker.subscribe(listener);
    gps.emitReading();
    gps.emitReading();
    expect(listener).toHaveBeenCalledTimes(2);
    expect(gps.watchStartCount).toBe(1);
    releaseWatch();
    expect(gps.activeWatch).toBeNull();
    expect(jest.getTimerCount()).toBe(0);
  });

  it('survives a second release of another reference', async () => {
    const { gps, tracker, releaseWatch } = await startTracker();
    tracker.acquireWatch(BACKGROUND);
    releaseWatch();
    releaseWatch();
    await advanceTime(5000);
    expect(gps.activeWatch).not.toBeNull();
  });

  it('shows no prompt while the app is away', async () => {
    const gps = Object.assign(createFakeGps(), { permission: 'denied' });
    const tracker = createGpsTracker(gps);
    tracker.setForeground(false);
    tracker.acquireWatch(BACKGROUND);
    await advanceTime(5000);
    expect(tracker.getState().status).toBe('denied');
    expect(gps.promptCount).toBe(0);
  });

  it('becomes precise when the user returns from allowing that', async () => {
    const { gps, tracker } = await startTracker({ permission: 'approximate' });
    tracker.acquireWatch(BACKGROUND);
    gps.permission = 'granted';
    await leaveAndReturn(tracker);
    expect(gps.activeWatch.isPrecise).toBe(true);
  });
});

describe('permission', () => {
  it('prompts once although the prompt itself backgrounds the app', async () => {
    let answerPrompt;
    const requestPermission = jest.fn(
      () => new Promise(resolve => (answerPrompt = resolve)),
    );
    const { tracker } = await startTracker({
      permission: 'denied',
      requestPermission,
    });
    await leaveAndReturn(tracker);
    answerPrompt({ isBlocked: false });
    await advanceTime(60000);
    await leaveAndReturn(tracker);
    expect(tracker.getState().status).toBe('denied');
    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  it('uses an approximate permission without any prompt', async () => {
    const { gps, tracker } = await startTracker({ permission: 'approximate' });
    await leaveAndReturn(tracker);
    gps.emitReading({ accuracyM: 2000 });
    expect(tracker.getState()).toMatchObject({
      status: 'approximate',
      fix: { accuracyM: 2000 },
    });
    expect(gps).toMatchObject({
      promptCount: 0,
      activeWatch: { isPrecise: false },
    });
  });

  it('changes to a precise watch when the user allows it', async () => {
    const { gps, tracker } = await startTracker({ permission: 'approximate' });
    gps.permission = 'granted';
    await tracker.requestAccess();
    await advanceTime();
    expect(gps.activeWatch.isPrecise).toBe(true);
  });

  it.each([
    ['granted', 'denied', 'denied'],
    ['blocked', 'granted', 'fixed'],
  ])(
    'notices a change from %s to %s while the app was away',
    async (permission, newPermission, expectedStatus) => {
      const { gps, tracker } = await startTracker({ permission });
      gps.permission = newPermission;
      await leaveAndReturn(tracker);
      gps.emitReading();
      expect(tracker.getState().status).toBe(expectedStatus);
    },
  );

  it.each([
    [
      'denied',
      { permission: 'denied' },
      { promptCount: 2, openedSettings: [] },
    ],
    ['blocked', { permission: 'blocked' }, { openedSettings: ['permission'] }],
    ['locationOff', { isEnabled: false }, { openedSettings: ['location'] }],
    [
      'approximate',
      {
        permission: 'approximate',
        requestPermission: async () => ({ isBlocked: true }),
      },
      { openedSettings: ['permission'] },
    ],
  ])('takes the next step for %s', async (status, gpsChanges, expected) => {
    const { gps, tracker } = await startTracker(gpsChanges);
    expect(tracker.getState().status).toBe(status);
    await tracker.requestAccess();
    expect(gps).toMatchObject(expected);
  });
});
