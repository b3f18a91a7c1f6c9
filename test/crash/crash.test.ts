import { runKillSeries } from './runKillSeries';

const KILL_COUNT = 20;

it('holds exactly the data from before or after the action that a kill interrupts', async () => {
  expect(await runKillSeries(KILL_COUNT, 1)).toHaveLength(KILL_COUNT);
}, 300_000);
