import {createQuestion, selectQuestionLevel} from '../domain/levelCheck';
import {getSyllabus} from '../domain/levels';
import {parseEntry} from './dictionary';
import {getSettings} from './settings';

const CANDIDATE_COUNT = 30;

/** Returns the `{index, level, entry, options}` that follows `answers`, each of which has an `entryId`. */
export const getNextQuestion = async (database, {lang, answers}) => {
  const level = selectQuestionLevel(answers);
  const rows = await database.getAllAsync(
    `SELECT entries.* FROM (
       SELECT entryId FROM dictionary.levelEntries
       WHERE syllabus = ? AND level = ? AND entryId NOT IN (SELECT value FROM json_each(?))
       ORDER BY random() LIMIT ${CANDIDATE_COUNT}
     ) CROSS JOIN dictionary.entries ON id = entryId`,
    [
      getSyllabus(lang, await getSettings(database)),
      level,
      JSON.stringify(answers.map(answer => answer.entryId)),
    ],
  );
  return {
    index: answers.length,
    level,
    ...createQuestion(rows.map(parseEntry), Math.random),
  };
};
