const TERMINATION_ERROR = new Error('injected termination of the app');

/**
 * Runs `runTask` on proxies of `dependencies` that stop working after `callCount` calls have
 * returned, as if the app were terminated: the next call takes effect, but its result is lost. An open
 * transaction rolls back, as in SQLite's recovery. Resolves to whether the task completed.
 */
export const runWithCallLimit = async (dependencies, callCount, runTask) => {
  let remainingCount = callCount;
  const assertRunning = () => {
    if (remainingCount < 0) {
      throw TERMINATION_ERROR;
    }
  };
  const createProxy = dependency =>
    new Proxy(dependency, {
      get:
        (target, methodName) =>
        async (...parameters) => {
          assertRunning();
          const result = await target[methodName](...parameters);
          remainingCount -= 1;
          assertRunning();
          return result;
        },
    });
  try {
    await runTask(
      Object.fromEntries(
        Object.entries(dependencies).map(([name, dependency]) => [
          name,
          createProxy(dependency),
        ]),
      ),
    );
    return true;
  } catch (error) {
    if (error !== TERMINATION_ERROR) {
      throw error;
    }
    return false;
  }
};
