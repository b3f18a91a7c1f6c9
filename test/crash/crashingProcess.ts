// Runs actions, acknowledges each, and kills itself during a chosen file system call.
import { openAppServices } from '../../src/services/appServices';
import { createNodeAdapters } from '../adapters/createNodeAdapters';
import { createTestEndpoint } from '../support/startFakeDrive';
import { killOnCall, sendToParent } from './killOnCall';
import { runAction } from './runAction';

const { rootDirectory, archivePath, drive, actions, killPoint } = JSON.parse(
  process.argv[2],
);

/** With actionKind, only the calls of such actions count. */
let isCounting = !killPoint.actionKind;
let remainingCallCount = killPoint.callIndex;
killOnCall(
  killPoint.functionNames,
  () => isCounting && remainingCallCount-- === 0,
);

async function runActions() {
  const services = await openAppServices(createNodeAdapters(rootDirectory));
  services.adapters.getDriveEndpoint = () =>
    createTestEndpoint(services.adapters, drive.apiUrl, drive.accountName);
  await services.sweepStorage();
  for (const action of actions) {
    isCounting = (killPoint.actionKind ?? action.kind) === action.kind;
    await runAction(services, action, archivePath);
    sendToParent(action.kind);
  }
}

runActions();
