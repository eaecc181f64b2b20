import {getLocalDate} from '../domain/dates';
import {getStreak} from './dailyTotals';

export const getProfileSummary = async (database, now) => {
  const {totalXp} = await database.getFirstAsync(
    'SELECT coalesce(sum(xp), 0) AS totalXp FROM dailyTotals',
  );
  return {streak: await getStreak(database, getLocalDate(now)), totalXp};
};
