import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';

/** Returns a Jest `it` that passes new adapters and an empty directory to each test. */
export function createContractTest(createAdapters) {
  return (name, runTest) =>
    global.it(name, async () => {
      const rootDirectory = mkdtempSync(`${tmpdir()}/van-nondh-contract-`);
      try {
        const adapters = createAdapters(rootDirectory);
        const directory = `${adapters.files.cacheDirectory}/contract`;
        await adapters.files.createDirectory(directory);
        await runTest({ ...adapters, directory });
      } finally {
        rmSync(rootDirectory, { recursive: true });
      }
    });
}
