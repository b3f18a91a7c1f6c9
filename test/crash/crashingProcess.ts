// Runs actions, prints one byte after each, and kills itself during a chosen file system call.
import fs from 'node:fs';
import { openAppServices } from '../../src/services/appServices';
import { createNodeAdapters } from '../adapters/createNodeAdapters';
import { runAction } from './runAction';

const { rootDirectory, archivePath, actions, killPoint } = JSON.parse(
  process.argv[2],
);
const originalFs = { ...fs };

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

let remainingCallCount = killPoint.callIndex;
for (const functionName of killPoint.functionNames) {
  fs[functionName] = (...callArguments) => {
    if (remainingCallCount-- === 0) {
      writePartialData(functionName, callArguments);
      process.kill(process.pid, 'SIGKILL');
    }
    return originalFs[functionName](...callArguments);
  };
}

async function runActions() {
  const services = await openAppServices(createNodeAdapters(rootDirectory));
  await services.sweepStorage();
  for (const action of actions) {
    await runAction(services, action, archivePath);
    originalFs.writeSync(process.stdout.fd, '.');
  }
}

runActions();
