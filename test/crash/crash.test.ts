import { FEATURE_NAMES, runFeatureKills } from './runFeatureKills';
import { runKillSeries } from './runKillSeries';

const KILL_COUNT = 12;

it('holds exactly the data from before or after the action that a kill interrupts', async () => {
  const interruptedKinds = await runKillSeries(KILL_COUNT, 1);
  expect(interruptedKinds).toHaveLength(KILL_COUNT);
  expect(interruptedKinds).toEqual(expect.arrayContaining(['merge', 'upload']));
}, 300_000);

it('holds all or none of a write of each feature that a kill interrupts', async () => {
  expect(await runFeatureKills(FEATURE_NAMES.length, 1)).toEqual(FEATURE_NAMES);
}, 300_000);
