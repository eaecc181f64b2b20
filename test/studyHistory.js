import {randomUUID} from 'node:crypto';
import {updateDailyTotals} from '../src/db/dailyTotals';
import {runTransaction} from '../src/db/transactions';
import {getCardSource} from '../src/domain/cardIds';
import {getLocalDate, MS_PER_DAY} from '../src/domain/dates';
import {gradeCard, GRADES, NEW_CARD_SCHEDULE} from '../src/domain/scheduling';
import {saveRecords} from './records';

const LOGS_PER_DAY = 100;
// One log in this many is a lapse. A prime, so that lapses spread over all cards.
const LAPSE_PERIOD = 11;
const DUE_CARD_COUNT = 100;

/**
 * Fills `database` with `logCount` logs, LOGS_PER_DAY on each day up to yesterday, that cycle over
 * `cardCount` cards. At any size, about DUE_CARD_COUNT cards fall due on each day from today.
 */
export const seedStudyHistory = async (
  database,
  {cardCount, logCount, now = Date.now()},
) => {
  const rows = await database.getAllAsync(
    'SELECT id FROM dictionary.entries ORDER BY substr(id, 3) LIMIT ?',
    [cardCount],
  );
  const cards = rows.map(({id}) => ({
    id,
    ...getCardSource(id),
    ...NEW_CARD_SCHEDULE,
  }));
  const dayCount = logCount / LOGS_PER_DAY;
  const localDates = [];
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex += 1) {
    const reviewedAt = now - (dayCount - dayIndex) * MS_PER_DAY;
    const localDate = getLocalDate(reviewedAt);
    const reviewLogs = Array.from({length: LOGS_PER_DAY}, (_, index) => {
      const logIndex = dayIndex * LOGS_PER_DAY + index;
      const cardIndex = logIndex % cards.length;
      const card = cards[cardIndex];
      const grade = logIndex % LAPSE_PERIOD === 0 ? GRADES.again : GRADES.good;
      cards[cardIndex] = gradeCard(card, grade, reviewedAt);
      return {
        id: randomUUID(),
        cardId: card.id,
        grade,
        reviewedAt,
        localDate,
        prevInterval: card.intervalDays,
        newInterval: cards[cardIndex].intervalDays,
      };
    });
    await saveRecords(database, {reviewLogs});
    localDates.push(localDate);
  }
  await saveRecords(database, {
    cards: cards.map((card, index) => ({
      ...card,
      dueAt: now + Math.floor(index / DUE_CARD_COUNT) * MS_PER_DAY,
    })),
  });
  await runTransaction(database, () => updateDailyTotals(database, localDates));
  return cards.map(card => card.id);
};
