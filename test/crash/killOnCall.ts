import fs from 'node:fs';

const originalFs = { ...fs };

/** SQLite makes most calls, so a kill point is drawn from one of two groups. */
export const SQLITE_FUNCTION_NAMES = [
  'writeSync',
  'fsyncSync',
  'ftruncateSync',
];
export const FILE_FUNCTION_NAMES = [
  'writeFileSync',
  'appendFileSync',
  'copyFileSync',
  'renameSync',
  'mkdirSync',
  'rmSync',
];

/** Writes the first half of the data of a call, as an interrupted write can. */
function writePartialData(functionName, [target, data, ...otherArguments]) {
  if (functionName === 'writeSync') {
    const [offset, length, position] = otherArguments;
    originalFs.writeSync(
      target,
      data,
      offset,
      Math.floor((length ?? data.length) / 2),
      position,
    );
  } else if (functionName === 'writeFileSync') {
    originalFs.writeFileSync(
      target,
      data.slice(0, data.length / 2),
      ...otherArguments,
    );
  }
}

/** Kills this process during the first call of one of functionNames for which isKillPoint is true. */
export function killOnCall(functionNames, isKillPoint) {
  for (const functionName of functionNames) {
    fs[functionName] = (...callArguments) => {
      if (isKillPoint(functionName)) {
        writePartialData(functionName, callArguments);
        process.kill(process.pid, 'SIGKILL');
      }
      return originalFs[functionName](...callArguments);
    };
  }
}

/** Prints value as one line of JSON. It is no kill point, and is complete when it returns. */
export function sendToParent(value) {
  originalFs.writeSync(process.stdout.fd, `${JSON.stringify(value)}\n`);
}
