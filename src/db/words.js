import {v4 as createUuid} from 'uuid';
import {findInvalidField, normalizeWord} from '../domain/words';
import {getLinkId, listContainingGroupIds, writeLinks} from './groups';
import {deleteRecords, listRecords, parseRecord, writeRecords} from './records';
import {runTransaction} from './transactions';

/** Returns an own word with its `groupIds`, or null if it is deleted. */
export const getWord = async (database, wordId) => {
  const [word] = await listRecords(database, 'words', [wordId]);
  return word
    ? {...word, groupIds: await listContainingGroupIds(database, [wordId])}
    : null;
};

/** Lists the own words that have one of `headwords`, in any letter case. */
export const listWordsByHeadwords = async (database, {lang, headwords}) => {
  const rows = await database.getAllAsync(
    `SELECT * FROM words WHERE NOT deleted AND lang = ?
       AND headword COLLATE NOCASE IN (SELECT value FROM json_each(?))`,
    [lang, JSON.stringify(headwords)],
  );
  return rows.map(row => parseRecord('words', row));
};

const replaceLinks = async (database, wordId, groupIds) => {
  const previousGroupIds = await listContainingGroupIds(database, [wordId]);
  await deleteRecords(
    database,
    'groupWords',
    previousGroupIds
      .filter(groupId => !groupIds.includes(groupId))
      .map(groupId => getLinkId(groupId, wordId)),
  );
  for (const groupId of groupIds) {
    await writeLinks(database, {groupId, cardIds: [wordId]});
  }
};

/**
 * Creates an own word, or updates the one with `id`, and returns its id. `fields` holds `lang`,
 * `headword`, `meaningMn`, and optionally `reading` and `examples`. `groupIds` replaces its groups.
 */
export const saveWord = (
  database,
  {id = createUuid(), sourceEntryId = null, groupIds, ...fields},
) =>
  runTransaction(database, async () => {
    const word = normalizeWord(fields);
    const invalidField = findInvalidField(word);
    if (invalidField) {
      throw new Error(
        `word.${invalidField} is invalid; got ${JSON.stringify(word[invalidField])}`,
      );
    }
    const [existingWord] = await listRecords(database, 'words', [id]);
    const createdAt = existingWord?.createdAt ?? Date.now();
    await writeRecords(database, 'words', [
      {...word, id, sourceEntryId, createdAt},
    ]);
    if (groupIds) {
      await replaceLinks(database, id, groupIds);
    }
    return id;
  });

/** Deletes the word with its card and links. Its review logs stay, and so does their XP. */
export const deleteWord = (database, wordId) =>
  runTransaction(database, async () => {
    await replaceLinks(database, wordId, []);
    await deleteRecords(database, 'cards', [wordId]);
    await deleteRecords(database, 'words', [wordId]);
  });
