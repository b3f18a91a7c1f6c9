import {
  openTestServices,
  restartTestServices,
} from '../support/openTestServices';
import {
  advanceClock,
  endTestPatrol,
  NOTIFICATION,
  savePatrolDraft,
  startTestPatrol,
  travelRoute,
  waitForReceiver,
} from './patrolFixtures';

async function resumeTestPatrol({ patrolRecorder }) {
  await patrolRecorder.resumePatrol(NOTIFICATION);
  await waitForReceiver();
}

it('records one patrol in the background, and releases the service and the receiver at its end', async () => {
  const services = await startTestPatrol();
  const { patrolRecorder, adapters } = services;
  const { id } = patrolRecorder.getState();
  await patrolRecorder.startPatrol(NOTIFICATION);
  services.gpsTracker.setForeground(false);
  const distanceM = await travelRoute(services, 'foot', 20);
  expect(adapters.backgroundLocation.notification).toEqual(NOTIFICATION);
  expect(patrolRecorder.getState()).toMatchObject({ id, status: 'recording' });
  expect(patrolRecorder.getState().distanceM / distanceM).toBeCloseTo(1, 1);

  const drafts = await Promise.all([
    endTestPatrol(services),
    endTestPatrol(services),
  ]);
  expect(drafts).toEqual([expect.objectContaining({ recordId: id }), null]);
  expect(adapters.backgroundLocation.notification).toBeNull();
  expect(adapters.gps.activeWatch).toBeNull();
  expect(
    (await restartTestServices(services)).patrolRecorder.getState(),
  ).toBeNull();
});

it('loses at most 30 s in a process kill, even while a jump is withheld', async () => {
  const services = await startTestPatrol();
  for (let timeS = 0; timeS < 99; timeS++) {
    advanceClock(1 / 60);
    const lat = 21 + timeS * 0.00001 + (timeS >= 80 ? 0.0015 : 0);
    services.adapters.gps.emitReading({ lat });
    await waitForReceiver();
  }
  const killTimeMs = Date.now();
  const { patrolRecorder, adapters } = await restartTestServices(services);
  const { status, lastPoint } = patrolRecorder.getState();
  expect(killTimeMs - lastPoint.timestampMs).toBeLessThanOrEqual(30000);
  expect(status).toBe('interrupted');
  expect(adapters.gps.watchStartCount).toBe(0);
  expect(adapters.backgroundLocation.notification).toBeNull();
});

it('ends an interrupted patrol at its last point', async () => {
  const services = await startTestPatrol();
  await travelRoute(services, 'foot', 20.5);
  advanceClock(180);
  const { values, track } = await endTestPatrol(
    await restartTestServices(services),
  );
  expect(values).toMatchObject({ startTime: '08:00', endTime: '08:20' });
  expect(track.gapCount).toBe(0);
});

it.each([
  ['a process kill', 1, async () => undefined],
  ['a pause', 0, recorder => recorder.pausePatrol()],
])(
  'counts no distance across %s, and states %d gap',
  async (_name, expectedGapCount, prepareRestart) => {
    const firstServices = await startTestPatrol();
    let distanceM = await travelRoute(firstServices, 'foot', 20);
    await prepareRestart(firstServices.patrolRecorder);
    advanceClock(30);
    const services = await restartTestServices(firstServices);
    await resumeTestPatrol(services);
    distanceM += await travelRoute(services, 'foot', 15, reading => ({
      ...reading,
      lat: reading.lat + 0.018,
    }));

    const { track } = await endTestPatrol(await restartTestServices(services));
    expect(track.distanceM / distanceM).toBeCloseTo(1, 1);
    expect(track.gapCount).toBe(expectedGapCount);
    expect(track.gapDistanceM / 2000).toBeCloseTo(expectedGapCount, 1);
    expect(track.gapDurationMs / (30 * 60000)).toBeCloseTo(expectedGapCount, 1);
  },
);

it.each([
  ['walk, silence, pause', 1],
  ['walk, silence, pause, resume, walk', 1],
  ['walk, pause, resume, silence, walk', 1],
  ['walk, pause, resume', 0],
  ['walk, pause, resume, pause, resume, walk', 0],
  ['pause, resume, walk', 0],
  ['silence, pause, resume, walk', 1],
  ['pause, resume, silence, walk', 1],
])(
  'counts only a silence outside a pause as a gap: %s',
  async (stepNames, expectedGapCount) => {
    let services = await startTestPatrol();
    const steps = {
      walk: () => travelRoute(services, 'foot', 3),
      silence: () => advanceClock(20),
      resume: () => resumeTestPatrol(services),
      async pause() {
        await services.patrolRecorder.pausePatrol();
        advanceClock(30);
        services = await restartTestServices(services);
      },
    };
    for (const stepName of stepNames.split(', ')) {
      await steps[stepName]();
    }
    const draft = await endTestPatrol(services);
    expect(draft.track.gapCount).toBe(expectedGapCount);
    expect((await savePatrolDraft(services, draft)).track).toEqual(draft.track);
  },
);

it('records nothing during a pause, and ends at the current time', async () => {
  const services = await startTestPatrol();
  const distanceM = await travelRoute(services, 'foot', 20);
  await services.patrolRecorder.pausePatrol();
  expect(services.adapters.backgroundLocation.notification).toBeNull();
  await travelRoute(services, 'motorcycle', 10);
  const { values, track } = await endTestPatrol(services);
  expect(values.endTime).toBe('08:30');
  expect(track.distanceM / distanceM).toBeCloseTo(1, 1);
  expect(track.gapCount).toBe(0);
});

it.each([
  ['timesOnly', 'granted', null],
  ['denied', 'blocked', NOTIFICATION],
  ['denied', 'approximate', NOTIFICATION],
])(
  'keeps the times with status %s and permission %s',
  async (expectedStatus, permission, notification) => {
    const firstServices = await openTestServices();
    const { gps } = firstServices.adapters;
    gps.permission = permission;
    await firstServices.patrolRecorder.startPatrol(notification);
    await waitForReceiver();
    expect(gps).toMatchObject({ watchStartCount: 0, openedSettings: [] });
    advanceClock(17 * 60);

    const services = await restartTestServices(firstServices);
    expect(services.patrolRecorder.getState().status).toBe(expectedStatus);
    const { values, track } = await endTestPatrol(services);
    expect(track).toBeUndefined();
    expect(values).toMatchObject({
      date: '2027-02-03',
      startTime: '08:00',
      endTime: '01:00',
      endsNextDay: true,
      distanceKm: '',
      mode: '',
    });
  },
);

it("opens the phone's settings when Resume finds the permission blocked", async () => {
  const services = await openTestServices();
  services.adapters.gps.permission = 'blocked';
  await resumeTestPatrol(await startTestPatrol(services));
  expect(services.adapters.gps.openedSettings).toEqual(['permission']);
});

it("marks mock fixes, and times the route by the phone's clock when the receiver's differs", async () => {
  const services = await startTestPatrol();
  const distanceM = await travelRoute(services, 'foot', 20, reading => ({
    ...reading,
    isMocked: true,
    timestampMs: reading.timestampMs - 3 * 3600000,
  }));
  const { values, track } = await endTestPatrol(services);
  expect(track).toMatchObject({ isMocked: true, gapCount: 0 });
  expect(values.endTime).toBe('08:20');
  expect(Math.abs(values.distanceKm * 1000 - distanceM)).toBeLessThan(100);
});

describe("after the phone's clock changes", () => {
  /** Walks for 10 minutes, changes the clock, awaits runInterval, and walks for 10 more. */
  async function recordPatrol(clockChangeMin, runInterval) {
    const services = await startTestPatrol();
    let distanceM = await travelRoute(services, 'foot', 10);
    advanceClock(clockChangeMin);
    await runInterval(services);
    distanceM += await travelRoute(services, 'foot', 10, reading => ({
      ...reading,
      timestampMs: reading.timestampMs - clockChangeMin * 60000,
    }));
    const draft = await endTestPatrol(services);
    return { distanceM, ...(await savePatrolDraft(services, draft)) };
  }

  it.each([-60, 14 * 24 * 60])(
    'by %d min, keeps the whole route and the length of a gap',
    async clockChangeMin => {
      const { track, distanceM } = await recordPatrol(clockChangeMin, () =>
        jest.advanceTimersByTime(20 * 60000),
      );
      expect(Math.abs(track.distanceM - distanceM)).toBeLessThan(100);
      expect(track.gapDurationMs / 60000).toBeCloseTo(20, 0);
    },
  );

  it('states no gap for a pause', async () => {
    const { track } = await recordPatrol(-60, async services => {
      await services.patrolRecorder.pausePatrol();
      jest.advanceTimersByTime(20 * 60000);
      await resumeTestPatrol(services);
    });
    expect(track.gapCount).toBe(0);
    expect((track.endMs - track.startMs) / 60000).toBeCloseTo(40, 0);
  });
});

it('reports a full disk, keeps the patrol when End fails, and later stores every point', async () => {
  const services = await startTestPatrol();
  const { database, patrolRecorder } = services;
  const spy = jest
    .spyOn(database, 'runTransaction')
    .mockRejectedValue(new Error('SQLITE_FULL'));
  await travelRoute(services, 'foot', 10);
  expect(patrolRecorder.getState().writeError.code).toBe('storageFull');
  await expect(endTestPatrol(services)).rejects.toMatchObject({
    code: 'storageFull',
  });

  spy.mockRestore();
  await travelRoute(services, 'foot', 5);
  expect(patrolRecorder.getState().writeError).toBeNull();
  const restartedServices = await restartTestServices(services);
  expect(restartedServices.patrolRecorder.listPoints()).toEqual(
    patrolRecorder.listPoints(),
  );
});
