import {expect, test} from '@playwright/test';
import {updateCardPreference} from '../../src/db/cardPreferences';
import {getHomeSummary} from '../../src/db/homeSummary';
import {getSettings, updateSettings} from '../../src/db/settings';
import {MS_PER_DAY} from '../../src/domain/dates';
import {getQueueStatus, syncDatabase} from '../../src/sync/syncDatabase';
import {listLevelEntryIds} from '../../test/database';
import {
  buildGroup,
  buildWord,
  getStudyItem,
  saveRecords,
} from '../../test/records';
import {createDevice, createLearner, fetchServerData} from '../support/devices';
import {syncWithFaults} from './faults';

const CARD_ID = 'zh00001';

let first;
let second;

const syncBothDevices = async () => {
  for (const device of [first, second, first]) {
    await device.syncDatabase();
  }
};

const getTotalXp = async ({database}) =>
  (await database.getFirstAsync('SELECT sum(xp) AS xp FROM dailyTotals')).xp;

test.beforeEach(async () => {
  first = await createLearner();
  second = await createDevice(first.email);
});

test('XP earned offline on two phones adds up', async () => {
  const cardIds = await listLevelEntryIds(first.database, 'hskV3', 1);
  const earnXp = (device, xp) =>
    Promise.all(
      cardIds.splice(0, xp / 2).map(cardId => device.gradeCard(cardId)),
    );
  await earnXp(first, 100);
  await syncBothDevices();
  await earnXp(first, 30);
  await earnXp(second, 20);
  await syncBothDevices();
  const {user} = await fetchServerData(first);
  expect([
    await getTotalXp(first),
    await getTotalXp(second),
    user.totalXp,
  ]).toEqual([150, 150, 150]);
});

test('a review and a stale edit of the same word both survive', async () => {
  const word = buildWord();
  await saveRecords(first.database, {words: [word]});
  await syncBothDevices();
  await first.gradeCard(word.id);
  await saveRecords(second.database, {words: [{...word, meaningMn: 'цай'}]});
  await syncBothDevices();
  for (const {database} of [first, second]) {
    expect(await getStudyItem(database, word.id)).toMatchObject({
      meaningMn: 'цай',
      card: {reps: 1},
    });
  }
});

test('a stale suspension keeps the schedule of a review', async () => {
  await first.gradeCard(CARD_ID);
  await updateCardPreference(second.database, CARD_ID, {suspended: true});
  await syncBothDevices();
  for (const {database} of [first, second]) {
    expect((await getStudyItem(database, CARD_ID)).card).toMatchObject({
      state: 'suspended',
      reps: 1,
    });
  }
});

test('a grade before the first pull adds one review to a mature card', async () => {
  for (const daysAgo of [22, 21, 15]) {
    await first.gradeCard(CARD_ID, {daysAgo});
  }
  await first.syncDatabase();
  await second.gradeCard(CARD_ID);
  await second.syncDatabase();
  expect((await fetchServerData(first)).cards).toMatchObject([
    {reps: 4, intervalDays: 38},
  ]);
});

test('groups added before the first sync merge with the existing ones', async () => {
  await saveRecords(first.database, {groups: [buildGroup()]});
  await saveRecords(second.database, {groups: [buildGroup(), buildGroup()]});
  await syncBothDevices();
  for (const {database} of [first, second]) {
    expect(await database.getAllAsync('SELECT id FROM groups')).toHaveLength(3);
  }
});

test('a late record repairs the streak on the other phone', async () => {
  await first.gradeCard(CARD_ID, {daysAgo: 2});
  await first.gradeCard(CARD_ID);
  await second.gradeCard('zh00002', {daysAgo: 1});
  await syncBothDevices();
  expect((await getHomeSummary(first.database, Date.now())).streak).toBe(3);
});

test('all of 10,000 words arrive after the third batch fails', async () => {
  await saveRecords(first.database, {
    words: Array.from({length: 10000}, () => buildWord()),
  });
  await syncWithFaults(first, ['none', 'none', 'lostRequest']);
  expect((await getQueueStatus(first)).pendingChangeCount).toBe(6000);
  await syncBothDevices();
  expect(
    await second.database.getAllAsync('SELECT id FROM words'),
  ).toHaveLength(10000);
});

test('a retry after a lost reply stores each record once', async () => {
  const log = await first.gradeCard(CARD_ID);
  await syncWithFaults(first, ['lostReply']);
  await first.syncDatabase();
  expect(await fetchServerData(first)).toMatchObject({
    reviewLogs: [log],
    user: {totalXp: 2},
  });
});

test('an edit made while its record is in flight is sent next', async () => {
  await updateSettings(first.database, {dailyGoal: 15});
  const apiClient = {
    post: async (url, body) => {
      if (body.changes.settings?.[0].value === 15) {
        await updateSettings(first.database, {dailyGoal: 20});
      }
      return first.apiClient.post(url, body);
    },
  };
  await syncDatabase({...first, apiClient});
  expect((await fetchServerData(first)).settings).toMatchObject([{value: 20}]);
});

test('an invalid record stays queued and does not block the rest', async () => {
  const validGroup = buildGroup();
  await saveRecords(first.database, {
    groups: [buildGroup({name: ''}), validGroup],
  });
  await syncBothDevices();
  expect((await fetchServerData(first)).groups).toMatchObject([validGroup]);
  expect((await getQueueStatus(first)).pendingChangeCount).toBe(1);
});

test('a record stamped a day ahead is restamped and arrives', async () => {
  await first.database.runAsync('UPDATE syncMetadata SET clockOffsetMs = ?', [
    MS_PER_DAY,
  ]);
  await updateSettings(first.database, {dailyGoal: 15});
  await syncBothDevices();
  expect((await getSettings(second.database)).dailyGoal).toBe(15);
});
