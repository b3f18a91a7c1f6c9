import { execFileSync } from 'node:child_process';
import { createRootDirectory } from '../support/openTestServices';

/** The full size takes over a minute, so by default both the data and the heap are smaller. */
const [ROW_COUNT, HEAP_MEGABYTES] = process.env.FULL_HEAP_TEST
  ? [1000, 256]
  : [100, 64];

it(`moves ${ROW_COUNT} records with every text field full, and a large overlay, in a ${HEAP_MEGABYTES} MB heap`, () => {
  const output = execFileSync(process.execPath, [
    `--max-heap-size=${HEAP_MEGABYTES}`,
    '--require',
    'tsx/cjs',
    `${__dirname}/largeDataProcess.ts`,
    JSON.stringify([createRootDirectory(), ROW_COUNT]),
  ]);
  const { recordCount, sizeBytes } = JSON.parse(String(output));
  expect(recordCount).toBe(ROW_COUNT);
  expect(sizeBytes).toBeGreaterThan(ROW_COUNT * 170_000);
}, 600_000);
