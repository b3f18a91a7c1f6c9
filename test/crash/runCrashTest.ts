import { parseArgs } from 'node:util';
import { runKillSeries } from './runKillSeries';

const SERIES_COUNT = 4;

const { values: flags } = parseArgs({
  options: {
    kills: { type: 'string', default: '1000' },
    seed: { type: 'string', default: '1' },
  },
});

async function runCrashTest() {
  const killCount = Math.ceil(Number(flags.kills) / SERIES_COUNT);
  const series = Array.from({ length: SERIES_COUNT }, (_, index) =>
    runKillSeries(killCount, Number(flags.seed) * SERIES_COUNT + index),
  );
  const interruptedKinds = (await Promise.all(series)).flat();
  for (const kind of new Set(interruptedKinds)) {
    console.log(
      `Killed during ${kind}: ${interruptedKinds.filter(other => other === kind).length}`,
    );
  }
  console.log(`${interruptedKinds.length} passed, 0 failed`);
}

runCrashTest();
