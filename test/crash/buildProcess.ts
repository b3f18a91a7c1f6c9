import { build } from 'esbuild';
import { execFile } from 'node:child_process';
import { join } from 'node:path';

/**
 * Bundles entryName into outputDirectory, so that a launch compiles no TypeScript. Returns
 * runProcess(options), which resolves to the messages of a process that options.killPoint ends, if set.
 */
export async function buildProcess(entryName, outputDirectory) {
  const outfile = join(outputDirectory, 'process.js');
  await build({
    entryPoints: [join(__dirname, entryName)],
    outfile,
    bundle: true,
    platform: 'node',
    logLevel: 'error',
    // They load files from their own directories.
    external: [
      'node-sqlite3-wasm',
      'canvaskit-wasm',
      '@shopify/react-native-skia',
      'react-native',
    ],
  });
  const env = {
    ...process.env,
    NODE_PATH: join(__dirname, '../../node_modules'),
    TZ: 'Asia/Kolkata',
  };
  return options =>
    new Promise((resolve, reject) =>
      execFile(
        process.execPath,
        // Optimizing SQLite's WebAssembly would double the CPU time of so short a process.
        ['--liftoff-only', outfile, JSON.stringify(options)],
        { env },
        (error, stdout, stderr) =>
          (options.killPoint ? error?.signal === 'SIGKILL' : !error)
            ? resolve(
                stdout
                  .split('\n')
                  .slice(0, -1)
                  .map(line => JSON.parse(line)),
              )
            : reject(
                new Error(
                  `${entryName} did not end at killPoint ${JSON.stringify(options.killPoint)}: ${stderr}`,
                ),
              ),
      ),
    );
}
