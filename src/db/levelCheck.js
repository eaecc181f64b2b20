import {createQuestion, selectQuestionLevel} from '../domain/levelCheck';
import {getDeckId} from './deckCards';
import {parseEntry} from './dictionary';
import {getSettings} from './settings';

const CANDIDATE_COUNT = 30;

/** Returns the `{index, level, entry, options}` that follows `answers`, each of which has an `entryId`. */
export const getNextQuestion = async (database, {lang, answers}) => {
  const level = selectQuestionLevel(answers);
  const rows = await database.getAllAsync(
    `SELECT entries.* FROM (
       SELECT cardId FROM deckCards
       WHERE deckId = ? AND cardId NOT IN (SELECT value FROM json_each(?))
       ORDER BY random() LIMIT ${CANDIDATE_COUNT}
     ) CROSS JOIN dictionary.entries ON id = cardId`,
    [
      getDeckId({lang, level}, await getSettings(database)),
      JSON.stringify(answers.map(answer => answer.entryId)),
    ],
  );
  return {
    index: answers.length,
    level,
    ...createQuestion(rows.map(parseEntry), Math.random),
  };
};
