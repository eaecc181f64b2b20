import {listDailyTotals} from '../db/dailyTotals';
import {getLocalDate} from '../domain/dates';
import {useLocalQuery} from './useLocalQuery';

const getStudyDay = async database => {
  const today = getLocalDate(Date.now());
  const totals = await listDailyTotals(database, today, today);
  return {today, hasStudiedToday: totals.length > 0};
};

/** Returns `{today, hasStudiedToday}`, or `{}` while it loads. It updates on unfocused screens too. */
export const useStudyDay = () =>
  useLocalQuery(['studyDay'], getStudyDay, {enabled: true}).data ?? {};
