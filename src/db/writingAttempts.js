import {v4 as createUuid} from 'uuid';
import {getLocalDate} from '../domain/dates';
import {getDailyTotals, updateDailyTotals} from './dailyTotals';
import {writeRecords} from './records';
import {runTransaction} from './transactions';

/** Saves a completed character. Returns its WritingAttempt and the XP that it earned. */
export const recordWritingAttempt = (database, {char, strokeErrors, now}) =>
  runTransaction(database, async () => {
    const localDate = getLocalDate(now);
    const attempt = {
      id: createUuid(),
      char,
      strokeErrors,
      pronunciationScore: null,
      at: now,
      localDate,
    };
    const previousTotals = await getDailyTotals(database, localDate);
    await writeRecords(database, 'writingAttempts', [attempt]);
    await updateDailyTotals(database, [localDate]);
    const totals = await getDailyTotals(database, localDate);
    return {attempt, xp: totals.xp - previousTotals.xp};
  });

/** Saves the higher of `score` and the attempt's earlier score, and returns the updated attempt. */
export const recordPronunciationScore = (database, attempt, score) =>
  runTransaction(database, async () => {
    const scoredAttempt = {
      ...attempt,
      pronunciationScore: Math.max(score, attempt.pronunciationScore ?? 0),
    };
    await writeRecords(database, 'writingAttempts', [scoredAttempt]);
    return scoredAttempt;
  });
