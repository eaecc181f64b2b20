import {MIGRATIONS} from './migrations';
import {runTransaction} from './transactions';

/** Migrates an account's database and attaches the read-only dictionary file as `dictionary`. */
export const prepareDatabase = async (database, dictionaryPath) => {
  await database.execAsync(
    'PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL',
  );
  const {user_version: version} = await database.getFirstAsync(
    'PRAGMA user_version',
  );
  for (let index = version; index < MIGRATIONS.length; index += 1) {
    await runTransaction(database, () =>
      database.execAsync(
        `${MIGRATIONS[index]}; PRAGMA user_version = ${index + 1}`,
      ),
    );
  }
  await database.runAsync('ATTACH DATABASE ? AS dictionary', [dictionaryPath]);
};
