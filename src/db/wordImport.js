import {v7 as createUuid} from 'uuid';
import {getMajorityLanguage, planImport} from '../domain/importPlan';
import {ImportError, parseWordList} from '../domain/wordImport';
import {findEntriesByForms} from './dictionary';
import {getGroup, writeGroup, writeLinks} from './groups';
import {writeRecords} from './records';
import {runTransaction} from './transactions';
import {listWordsByHeadwords} from './words';

const CHUNK_SIZE = 500;

/** Lists the dictionary's headwords that a typed word could not have, such as "a.m.". */
const listExemptHeadwords = async database => {
  const rows = await database.getAllAsync(
    "SELECT headword FROM dictionary.entries WHERE headword GLOB '*[.…0-9]*'",
  );
  return rows.map(row => row.headword);
};

/** Returns `{lang, items, skippedRows}` for `text` and writes nothing. `groupId` fixes `lang`. */
export const previewImport = async (database, {text, groupId}) => {
  const {words, skippedRows} = parseWordList(text, {
    exemptHeadwords: await listExemptHeadwords(database),
  });
  if (words.length + skippedRows.length === 0) {
    throw new ImportError('import_empty', 'text has no rows');
  }
  const group = groupId && (await getGroup(database, groupId));
  const lang = group?.lang ?? getMajorityLanguage(words);
  const headwords = words.map(word => word.headword);
  const plan = planImport({
    words,
    lang,
    entriesByForm: await findEntriesByForms(database, {lang, forms: headwords}),
    ownWords: await listWordsByHeadwords(database, {lang, headwords}),
  });
  return {
    lang,
    items: plan.items,
    skippedRows: [...skippedRows, ...plan.skippedRows],
  };
};

/**
 * Appends a preview's `items` to the group `groupId`, or to a new one named `name`, and returns the
 * group's id. Stores all or none. `onProgress` receives a number from 0 to 1.
 */
export const importItems = (
  database,
  {groupId, name, lang, items, onProgress},
) =>
  runTransaction(database, async () => {
    const targetGroupId = groupId ?? (await writeGroup(database, {name, lang}));
    for (let offset = 0; offset < items.length; offset += CHUNK_SIZE) {
      const chunk = items.slice(offset, offset + CHUNK_SIZE);
      const links = await writeLinks(database, {
        groupId: targetGroupId,
        cardIds: chunk.map(item => item.cardId ?? createUuid()),
      });
      // A word shares its link's createdAt, so that new cards keep the list's order in every deck.
      const newWords = chunk
        .map((item, index) => ({
          ...item,
          id: links[index].wordId,
          createdAt: links[index].createdAt,
        }))
        .filter(item => !item.cardId);
      await writeRecords(database, 'words', newWords);
      onProgress?.((offset + chunk.length) / items.length);
    }
    return targetGroupId;
  });
