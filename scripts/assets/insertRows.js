/** Inserts `rows`, each an array of column values, into `table`. */
export const insertRows = (database, table, rows) => {
  const statement = database.prepare(
    `INSERT INTO ${table} VALUES (${rows[0].map(() => '?').join()})`,
  );
  rows.forEach(row => statement.run(...row));
};
