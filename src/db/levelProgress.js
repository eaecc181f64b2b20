import {getSyllabus} from '../domain/levels';

/**
 * Counts the entries of a level. `startedCount` counts the graded ones and `learnedCount` those in
 * the review state; both include the entries marked as known.
 */
export const getLevelProgress = async (database, {lang, level, settings}) => {
  const counts = await database.getFirstAsync(
    `SELECT count(*) AS totalCount,
       count(*) FILTER (WHERE known OR state != 'new') AS startedCount,
       count(*) FILTER (WHERE known OR state = 'review') AS learnedCount
     FROM dictionary.levelEntries
     LEFT JOIN cards ON cards.id = levelEntries.entryId
     LEFT JOIN cardPreferences ON cardPreferences.id = levelEntries.entryId
     WHERE syllabus = ? AND level = ?`,
    [getSyllabus(lang, settings), level],
  );
  return {lang, level, ...counts};
};
