import { parseArgs } from 'node:util';
import { runFeatureKills } from './runFeatureKills';
import { runKillSeries } from './runKillSeries';

/** They run in parallel, each with an equal share of the kills. */
const SERIES = [runKillSeries, runKillSeries, runFeatureKills, runFeatureKills];

const { values: flags } = parseArgs({
  options: {
    kills: { type: 'string', default: '1000' },
    seed: { type: 'string', default: '1' },
  },
});

async function runCrashTest() {
  const killCount = Math.ceil(Number(flags.kills) / SERIES.length);
  const series = SERIES.map((runSeries, index) =>
    runSeries(killCount, Number(flags.seed) * SERIES.length + index),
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
