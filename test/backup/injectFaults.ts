const FAULTY_ADAPTER_NAMES = ['files', 'zip', 'http', 'secrets', 'documents'];

/**
 * Wraps adapters so that, once `fault.isArmed` is set, operation number faultIndex fails:
 * `error` rejects it, `lostResponse` completes an HTTP request and then rejects it, and `kill`
 * rejects it and every later operation, so that no clean-up reaches the disk or the network.
 */
export function injectFaults(adapters, faultKind, faultIndex) {
  const fault = { isArmed: false, operationName: null };
  let operationIndex = 0;

  async function runOperation(operationName, callMethod) {
    const isCounted =
      fault.isArmed &&
      (faultKind !== 'lostResponse' || operationName.startsWith('http'));
    if (isCounted && operationIndex++ === faultIndex) {
      fault.operationName = operationName;
      if (faultKind === 'lostResponse') {
        await callMethod();
      }
    } else if (faultKind !== 'kill' || fault.operationName === null) {
      return callMethod();
    }
    throw new Error(`EIO: injected ${faultKind} at operation ${faultIndex}`);
  }

  function wrapMethods(adapterName, adapter) {
    return Object.fromEntries(
      Object.entries(adapter).map(([name, member]) => [
        name,
        typeof member === 'function'
          ? (...args) =>
              runOperation(`${adapterName}.${name}`, () => member(...args))
          : member,
      ]),
    );
  }

  const faultyAdapters = {
    ...adapters,
    ...Object.fromEntries(
      FAULTY_ADAPTER_NAMES.map(name => [
        name,
        wrapMethods(name, adapters[name]),
      ]),
    ),
    // A failed read is not an error here: it gives the default preferences.
    preferences: {
      ...wrapMethods('preferences', adapters.preferences),
      getItem: adapters.preferences.getItem,
    },
    sql: {
      ...adapters.sql,
      openConnection: async name =>
        wrapMethods('sql', await adapters.sql.openConnection(name)),
    },
  };
  return { faultyAdapters, fault };
}
