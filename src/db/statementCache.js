/**
 * Wraps an expo-sqlite handle, whose own query methods compile their SQL on every call. Closing the
 * database finalizes the statements. The cache has no size limit, so values belong in `parameters`.
 */
export const addStatementCache = database => {
  const idleStatementsBySql = new Map();

  const getAllAsync = async (sql, parameters = []) => {
    const idleStatements = idleStatementsBySql.get(sql) ?? [];
    idleStatementsBySql.set(sql, idleStatements);
    // A statement has one cursor, so each concurrent call needs its own statement.
    const statement =
      idleStatements.pop() ?? (await database.prepareAsync(sql));
    try {
      const result = await statement.executeAsync(parameters);
      return await result.getAllAsync();
    } finally {
      idleStatements.push(statement);
    }
  };

  return {
    getAllAsync,
    getFirstAsync: async (sql, parameters) =>
      (await getAllAsync(sql, parameters))[0] ?? null,
    runAsync: async (sql, parameters) => {
      await getAllAsync(sql, parameters);
    },
    execAsync: sql => database.execAsync(sql),
    withTransactionAsync: task => database.withTransactionAsync(task),
    closeAsync: () => database.closeAsync(),
  };
};
