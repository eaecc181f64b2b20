import {randomUUID} from 'node:crypto';
import {updateDailyTotals} from '../src/db/dailyTotals';
import {writeRecords} from '../src/db/records';
import {runTransaction} from '../src/db/transactions';
import {getCardSource} from '../src/domain/cardIds';
import {getLocalDate, MS_PER_DAY} from '../src/domain/dates';
import {gradeCard, GRADES, NEW_CARD_SCHEDULE} from '../src/domain/scheduling';
import {createSeededRandom} from './games';
import {buildGroup, buildGroupWord, buildWord, saveRecords} from './records';

const NEW_CARDS_PER_DAY = 20;
const LAPSE_RATE = 0.1;
const OWN_WORD_SHARE = 0.1;
const GROUP_SIZE = 50;

const seedOwnWords = async (database, wordCount) => {
  const rows = await database.getAllAsync(
    `SELECT headword || '们' AS headword, meaningMn, rowid AS createdAt
     FROM dictionary.entries WHERE lang = 'zh' LIMIT ?`,
    [wordCount],
  );
  const words = rows.map(buildWord);
  for (let offset = 0; offset < wordCount; offset += GROUP_SIZE) {
    const group = buildGroup({name: `Бүлэг ${offset / GROUP_SIZE + 1}`});
    const members = words.slice(offset, offset + GROUP_SIZE);
    await saveRecords(database, {
      groups: [group],
      words: members,
      groupWords: members.map(word => buildGroupWord(group.id, word.id)),
    });
  }
  return words.map(word => word.id);
};

/** Reviews each card on its due day, for whole days. Times count from 0, the first day. */
const simulateReviews = (cardIds, minLogCount) => {
  const random = createSeededRandom(1);
  const cards = cardIds.map((id, index) => ({
    id,
    ...getCardSource(id),
    ...NEW_CARD_SCHEDULE,
    dueAt: Math.floor(index / NEW_CARDS_PER_DAY) * MS_PER_DAY,
  }));
  const logsByDay = [];
  let logCount = 0;
  while (logCount < minLogCount || cards.at(-1).state === 'new') {
    const time = logsByDay.length * MS_PER_DAY;
    const logs = cards
      .filter(card => card.dueAt === time)
      .map(card => {
        const grade = random() < LAPSE_RATE ? GRADES.again : GRADES.good;
        const prevInterval = card.intervalDays;
        Object.assign(card, gradeCard(card, grade, time));
        return {
          id: randomUUID(),
          cardId: card.id,
          grade,
          prevInterval,
          newInterval: card.intervalDays,
        };
      });
    logsByDay.push(logs);
    logCount += logs.length;
  }
  return {cards, logsByDay};
};

/**
 * Fills `database` with `cardCount` cards and at least `minLogCount` logs, from daily study that
 * ended yesterday. The cards are grouped own words, then entries from level 1 upwards.
 */
export const seedStudyHistory = async (database, {cardCount, minLogCount}) => {
  const wordIds = await seedOwnWords(database, cardCount * OWN_WORD_SHARE);
  const rows = await database.getAllAsync(
    `SELECT entryId FROM dictionary.levelEntries WHERE syllabus != 'hskV2'
     ORDER BY level, entryId LIMIT ?`,
    [cardCount - wordIds.length],
  );
  const {cards, logsByDay} = simulateReviews(
    [...wordIds, ...rows.map(row => row.entryId)],
    minLogCount,
  );
  const startTime = Date.now() - logsByDay.length * MS_PER_DAY;
  await runTransaction(database, async () => {
    const localDates = [];
    for (const [dayIndex, logs] of logsByDay.entries()) {
      const reviewedAt = startTime + dayIndex * MS_PER_DAY;
      const localDate = getLocalDate(reviewedAt);
      await writeRecords(
        database,
        'reviewLogs',
        logs.map(log => ({...log, reviewedAt, localDate})),
      );
      localDates.push(localDate);
    }
    await writeRecords(
      database,
      'cards',
      cards.map(card => ({
        ...card,
        dueAt: startTime + card.dueAt,
        lastReviewedAt: startTime + card.lastReviewedAt,
      })),
    );
    await updateDailyTotals(database, localDates);
  });
};
