import { loadBundle } from './loadBundle';
import { openSharedServices } from './openSharedServices';

/** While another app is in front, Android fires no timer, not even one with a zero delay. */
const PAUSED_TIMERS = {
  setTimeout: () => 0,
  setInterval: () => 0,
  requestAnimationFrame: () => 0,
};

/**
 * Returns test services, and a function that runs an export of operations/operations.js on them
 * inside the bundle. Only JSON crosses, so no object brings Node's prototypes with it. On Android
 * the operation runs as if another app were in front.
 */
export async function openOperations(
  platform,
  openServices = openSharedServices,
) {
  const services = await openServices();
  const { adapters, connection } = services;

  async function callAdapter(requestJson) {
    const [adapterName, methodName, parameters] = JSON.parse(requestJson);
    const targets = {
      ...adapters,
      connection,
      oauth: adapters.getDriveEndpoint()?.oauth,
    };
    return JSON.stringify({
      value: await targets[adapterName][methodName](
        ...parameters.map(({ value }) => value),
      ),
    });
  }

  const { context, errors } = loadBundle(`${platform}.operations`, {
    globals: {
      ...(platform === 'android' && PAUSED_TIMERS),
      callAdapter,
      readAdapterConstants: () =>
        JSON.stringify({
          files: adapters.files,
          endpoint: adapters.getDriveEndpoint(),
        }),
    },
  });

  async function runOperation(...request) {
    const { value } = JSON.parse(
      await context.runOperation(JSON.stringify(request)),
    );
    expect(errors).toEqual([]);
    return value;
  }

  return { services, runOperation };
}
