const FAULTY_ADAPTER_NAMES = ['files', 'zip', 'http', 'secrets', 'documents'];
const FAULT_TARGETS = {
  error: /./,
  lostResponse: /^http/,
  // A kill at a read leaves the same state as one at the next write.
  kill: /^(?!\w+\.(get|list|read|hash|execute (SELECT|WITH sizes)))/,
};
/** What one loop does for each table, trigger or data file. A run of one kind has one code path. */
const LOOP_PATTERNS = [
  /^sql\.execute WITH sizes/,
  /^sql\.execute SELECT state\.id/,
  /^sql\.execute DROP TRIGGER/,
  /^sql\.execute DELETE FROM \w+$/,
  /^sql\.execute CREATE TRIGGER/,
  /^files\.hashFile .*-\d{4}\.json$/,
  /^files\.(getFileSize|readText) .*-\d{4}\.json$/,
];

/** Returns a predicate that is false for an operation whose fault equals that of a neighbour. */
function createFaultFilter(faultKind) {
  let isInTransaction = false;
  let previousPattern;
  return function isDistinctFault(operationName) {
    const loopPattern = LOOP_PATTERNS.find(pattern =>
      pattern.test(operationName),
    );
    const isRepeated =
      loopPattern !== undefined && loopPattern === previousPattern;
    previousPattern = loopPattern;
    const keyword = /^sql\.execute (\w+)/.exec(operationName)?.[1];
    isInTransaction =
      keyword === 'BEGIN' || (isInTransaction && keyword !== 'COMMIT');
    // A kill at any statement of a transaction leaves the same rows as one at its COMMIT.
    const isUncommitted = faultKind === 'kill' && keyword && isInTransaction;
    return (
      FAULT_TARGETS[faultKind].test(operationName) &&
      !isRepeated &&
      !isUncommitted
    );
  };
}

/**
 * Wraps adapters so that, once `fault.isArmed` is set, operation number faultIndex fails:
 * `error` rejects it, `lostResponse` completes an HTTP request and then rejects it, and `kill`
 * rejects it and every later operation, so that no clean-up reaches the disk or the network.
 */
export function injectFaults(adapters, faultKind, faultIndex) {
  const fault = { isArmed: false, operationName: null };
  const isDistinctFault = createFaultFilter(faultKind);
  let operationIndex = 0;

  async function runOperation(operationName, callMethod) {
    const isCounted = fault.isArmed && isDistinctFault(operationName);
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
              runOperation(`${adapterName}.${name} ${args[0]}`, () =>
                member(...args),
              )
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
