import {prepareDeckCards} from './deckCardTriggers';
import {MIGRATIONS} from './migrations';
import {runTransaction} from './transactions';

// Holds the cards and words of a large account, which SQLite's default of 2 MB does not.
const CACHE_SIZE_KIB = 16000;

/** Migrates an account's database and attaches the read-only dictionary file as `dictionary`. */
export const prepareDatabase = async (database, dictionaryPath) => {
  await database.execAsync(
    `PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA cache_size = -${CACHE_SIZE_KIB}`,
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
  await prepareDeckCards(database);
};
