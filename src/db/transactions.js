const lastTransactions = new WeakMap();

/**
 * Runs `task` in a transaction, after every earlier one on `database`, and returns its result.
 * Every write goes through here, because expo-sqlite lets any query join an open transaction.
 * Calls must not nest.
 */
export const runTransaction = (database, task) => {
  const executeTask = async () => {
    let result;
    await database.withTransactionAsync(async () => {
      result = await task();
    });
    return result;
  };
  const previousTransaction =
    lastTransactions.get(database) ?? Promise.resolve();
  const transaction = previousTransaction.then(executeTask, executeTask);
  lastTransactions.set(database, transaction);
  return transaction;
};
