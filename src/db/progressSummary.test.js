import {createTestDatabase, listLevelEntryIds} from '../../test/database';
import {getMarchTime} from '../../test/records';
import {GRADES} from '../domain/scheduling';
import {updateCardPreference} from './cardPreferences';
import {getProgressSummary} from './progressSummary';
import {recordGrade} from './reviews';

const {again, good} = GRADES;

let cardIds;
let summary;

beforeAll(async () => {
  const database = await createTestDatabase();
  cardIds = await listLevelEntryIds(database, 'hskV3', 1);
  const histories = [
    [good, good],
    [again, good],
    [again, again],
    [again, again],
    [good],
  ];
  for (const [cardIndex, grades] of histories.entries()) {
    for (const [dayIndex, grade] of grades.entries()) {
      await recordGrade(database, {
        cardId: cardIds[cardIndex],
        grade,
        now: getMarchTime(dayIndex + 1),
      });
    }
  }
  await updateCardPreference(database, cardIds[3], {suspended: true});
  await updateCardPreference(database, cardIds[5], {known: true});
  summary = await getProgressSummary(database, getMarchTime(3));
});

test('a level counts review and known cards as learned', () => {
  expect(summary.levels[0]).toMatchObject({learnedCount: 2, startedCount: 6});
});

test('retention leaves out first grades', () => {
  expect(summary.retention).toEqual({
    reviewCount: 4,
    recalledCount: 2,
    percent: 50,
  });
});

test('the forecast counts overdue cards today and leaves out suspended ones', () => {
  expect(summary.forecast.map(day => day.dueCount)).toEqual([
    3, 0, 0, 0, 0, 1, 0, 0, 0, 0, 0, 0, 0, 0,
  ]);
});

test('the hardest words are the active cards with the most lapses', () => {
  expect(summary.hardestItems.map(item => item.id)).toEqual([
    cardIds[2],
    cardIds[1],
  ]);
});
