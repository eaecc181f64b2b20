const QUERY_METHOD_NAMES = [
  'execAsync',
  'getAllAsync',
  'getFirstAsync',
  'runAsync',
  'withTransactionAsync',
];

/**
 * Wraps an expo-sqlite handle, so that `closeAsync` waits for pending calls and later calls reject.
 * The native close frees every statement, which crashes a thread that is still using one.
 */
export const addGracefulClose = database => {
  const pendingCalls = new Set();
  let isClosed = false;

  const trackMethod =
    methodName =>
    async (...parameters) => {
      if (isClosed) {
        throw new Error(`${methodName} was called on a closed database`);
      }
      const call = database[methodName](...parameters);
      pendingCalls.add(call);
      try {
        return await call;
      } finally {
        pendingCalls.delete(call);
      }
    };

  return {
    ...Object.fromEntries(
      QUERY_METHOD_NAMES.map(name => [name, trackMethod(name)]),
    ),
    closeAsync: async () => {
      while (pendingCalls.size > 0) {
        await Promise.allSettled([...pendingCalls]);
      }
      isClosed = true;
      await database.closeAsync();
    },
  };
};
