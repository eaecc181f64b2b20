import {expect, test} from '@playwright/test';
import * as fc from 'fast-check';
import {updateCardPreference} from '../../src/db/cardPreferences';
import {parseRecord} from '../../src/db/records';
import {RECORD_TYPE_NAMES} from '../../src/db/recordTypes';
import {undoGrade} from '../../src/db/reviews';
import {updateSettings} from '../../src/db/settings';
import {GRADES, replayLogs} from '../../src/domain/scheduling';
import {
  buildGroup,
  buildGroupWord,
  buildWord,
  saveRecords,
} from '../../test/records';
import {createDevice, createLearner, fetchServerData} from '../support/devices';
import {FAULT_NAMES, syncWithFaults} from './faults';

const SEEDS = [20260301, 20260302];
const RUNS_PER_SEED = 20;

const WORD = buildWord();
const GROUP = buildGroup();
const CARD_IDS = ['zh00001', 'zh00002', 'en00001', WORD.id];

const ACTIONS = {
  gradeCard: async (device, {cardId, grade, daysAgo}) => {
    const log = await device.gradeCard(cardId, {grade, daysAgo});
    if (log) {
      device.liveLogs.push(log);
    }
  },
  undoGrade: device =>
    device.liveLogs.length > 0 &&
    undoGrade(device.database, device.liveLogs.pop()),
  suspendCard: ({database}, {cardId, flag}) =>
    updateCardPreference(database, cardId, {suspended: flag}),
  editWord: ({database}, {number}) =>
    saveRecords(database, {
      words: [{...WORD, meaningMn: `утга ${number}`, deleted: number > 40}],
    }),
  linkWord: ({database}, {cardId, flag}) =>
    saveRecords(database, {
      groupWords: [buildGroupWord(GROUP.id, cardId, {deleted: flag})],
      groups: [GROUP],
    }),
  setGoal: ({database}, {number}) =>
    updateSettings(database, {dailyGoal: number}),
  syncDevice: (device, {faultNames, batchSize}) =>
    syncWithFaults(device, faultNames, {batchSize}),
};

const stepArbitrary = fc.record({
  actionName: fc.oneof(
    fc.constantFrom(...Object.keys(ACTIONS)),
    fc.constantFrom('gradeCard', 'syncDevice'),
  ),
  deviceIndex: fc.nat(1),
  cardId: fc.constantFrom(...CARD_IDS),
  grade: fc.constantFrom(...Object.values(GRADES)),
  daysAgo: fc.nat(5),
  flag: fc.boolean(),
  number: fc.integer({min: 5, max: 50}),
  faultNames: fc.array(fc.constantFrom(...FAULT_NAMES), {maxLength: 3}),
  batchSize: fc.integer({min: 1, max: 8}),
});

const sortById = records =>
  [...records].sort((first, second) => (first.id < second.id ? -1 : 1));

const expectSameData = async ({database}, serverData) => {
  for (const recordType of RECORD_TYPE_NAMES) {
    const rows = await database.getAllAsync(`SELECT * FROM ${recordType}`);
    expect(sortById(rows.map(row => parseRecord(recordType, row)))).toEqual(
      sortById(serverData[recordType]),
    );
  }
  const totals = await database.getFirstAsync(
    'SELECT coalesce(sum(xp), 0) AS totalXp, coalesce(max(streak), 0) AS longestStreak FROM dailyTotals',
  );
  expect(serverData.user).toMatchObject(totals);
};

const checkConvergence = async steps => {
  const learner = await createLearner();
  const devices = [learner, await createDevice(learner.email)].map(device => ({
    ...device,
    liveLogs: [],
  }));
  for (const step of steps) {
    await ACTIONS[step.actionName](devices[step.deviceIndex], step);
  }
  for (const device of [...devices, ...devices]) {
    await device.syncDatabase();
  }

  const serverData = await fetchServerData(learner);
  for (const device of devices) {
    await expectSameData(device, serverData);
  }
  const serverLogs = sortById(
    serverData.reviewLogs.filter(log => !log.deleted),
  );
  expect(serverLogs).toMatchObject(
    sortById(devices.flatMap(device => device.liveLogs)),
  );
  for (const card of serverData.cards) {
    expect(card).toMatchObject(
      replayLogs(serverLogs.filter(log => log.cardId === card.id)),
    );
  }
};

for (const seed of SEEDS) {
  test(`two devices on a faulty network converge and lose no review (seed ${seed})`, async () => {
    const stepsArbitrary = fc.array(stepArbitrary, {
      minLength: 15,
      maxLength: 40,
    });
    await fc.assert(fc.asyncProperty(stepsArbitrary, checkConvergence), {
      seed,
      numRuns: RUNS_PER_SEED,
      endOnFailure: true,
    });
  });
}
