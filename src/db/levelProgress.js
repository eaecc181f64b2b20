import {getSyllabus} from '../domain/levels';

/** Counts the entries of a level, and those among them that have been graded. */
export const getLevelProgress = async (database, {lang, level, settings}) => {
  const counts = await database.getFirstAsync(
    `SELECT count(*) AS totalCount, count(cards.id) AS startedCount
     FROM dictionary.levelEntries
     LEFT JOIN cards ON cards.id = levelEntries.entryId AND cards.state != 'new'
     WHERE syllabus = ? AND level = ?`,
    [getSyllabus(lang, settings), level],
  );
  return {lang, level, ...counts};
};
