import {getLocalDate} from '../domain/dates';
import {FREE_GAMES_PER_DAY, listGames} from '../domain/games/availability';
import {getDailyTotals, updateDailyTotals} from './dailyTotals';
import {listRecords, writeRecords} from './records';
import {runTransaction} from './transactions';

/** Saves a game's result so far. The first save of `result.id` fixes `at` and `localDate`. */
export const saveGameResult = (database, result, now) =>
  runTransaction(database, async () => {
    const [{at, localDate} = {at: now, localDate: getLocalDate(now)}] =
      await listRecords(database, 'gameResults', [result.id]);
    await writeRecords(database, 'gameResults', [{...result, at, localDate}]);
    await updateDailyTotals(database, [localDate]);
  });

export const countFreeGamesLeft = async (database, now) => {
  const {gameCount} = await getDailyTotals(database, getLocalDate(now));
  return Math.max(0, FREE_GAMES_PER_DAY - gameCount);
};

/** Maps each game of `lang` to its highest score, or to null if it was never played. */
export const getBestScores = async (database, lang) => {
  const rows = await database.getAllAsync(
    `SELECT games.value AS game, (
       SELECT max(score) FROM gameResults WHERE game = games.value AND lang = ? AND NOT deleted
     ) AS score
     FROM json_each(?) AS games`,
    [lang, JSON.stringify(listGames(lang))],
  );
  return Object.fromEntries(rows.map(({game, score}) => [game, score]));
};
