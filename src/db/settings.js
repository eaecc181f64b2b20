import {DEFAULT_SETTINGS} from '../domain/settings';
import {writeRecords} from './records';
import {runTransaction} from './transactions';

export const getSettings = async database => {
  const rows = await database.getAllAsync(
    'SELECT id, value FROM settings WHERE NOT deleted',
  );
  return {
    ...DEFAULT_SETTINGS,
    ...Object.fromEntries(rows.map(row => [row.id, JSON.parse(row.value)])),
  };
};

/** Writes one record per key of `changes`. */
export const updateSettings = (database, changes) =>
  runTransaction(database, () =>
    writeRecords(
      database,
      'settings',
      Object.entries(changes).map(([id, value]) => ({id, value})),
    ),
  );
