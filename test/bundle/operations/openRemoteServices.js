import { openAppServices } from '../../../src/services/appServices';

/** Returns an adapter whose methods run outside the bundle, without signals and callbacks. */
function createRemoteAdapter(adapterName, constants = {}) {
  async function callMethod(methodName, ...parameters) {
    const requestJson = JSON.stringify(
      // In an array, JSON would turn an undefined parameter into null.
      [adapterName, methodName, parameters.map(value => ({ value }))],
      (key, value) => (key === 'signal' ? undefined : value),
    );
    return JSON.parse(await global.callAdapter(requestJson)).value;
  }
  return new Proxy(constants, {
    get: (_target, name) => constants[name] ?? callMethod.bind(null, name),
  });
}

export function openRemoteServices() {
  const { files, endpoint } = JSON.parse(global.readAdapterConstants());
  const adapters = {
    files: createRemoteAdapter('files', files),
    sql: {
      async openConnection() {
        const { execute, close } = createRemoteAdapter('connection');
        return { execute, close };
      },
    },
    getDriveEndpoint: () => ({
      ...endpoint,
      oauth: createRemoteAdapter('oauth'),
    }),
  };
  return openAppServices(
    new Proxy(adapters, {
      get: (_target, name) => adapters[name] ?? createRemoteAdapter(name),
    }),
  );
}
