import {expect, test} from '@playwright/test';
import {getProfileSummary} from '../../src/db/profileSummary';
import {undoGrade} from '../../src/db/reviews';
import {getSettings, updateSettings} from '../../src/db/settings';
import {MS_PER_DAY} from '../../src/domain/dates';
import {getQueueStatus} from '../../src/sync/syncDatabase';
import {getStudyItem} from '../../test/records';
import {createDevice, createLearner, fetchServerData} from '../support/devices';

const CARD_ID = 'zh00001';
// Longer than a response's latency, which limits how well a phone knows the server's time.
const EDIT_DELAY_MS = 60000;

let correctDevice;
let skewedDevice;

const runWithClockOffset = async (offsetMs, runTask) => {
  const getCorrectTime = Date.now;
  Date.now = () => getCorrectTime() + offsetMs;
  try {
    return await runTask();
  } finally {
    Date.now = getCorrectTime;
  }
};

const saveDailyGoal = async (device, dailyGoal) => {
  await updateSettings(device.database, {dailyGoal});
  await device.syncDatabase();
};

const pullDailyGoal = async device => {
  await device.syncDatabase();
  return (await getSettings(device.database)).dailyGoal;
};

test.beforeEach(async () => {
  correctDevice = await createLearner();
  skewedDevice = await createDevice(correctDevice.email);
});

for (const [direction, skewMs] of [
  ['ahead', MS_PER_DAY],
  ['behind', -MS_PER_DAY],
]) {
  const runWithSkew = runTask => runWithClockOffset(skewMs, runTask);

  test.describe(`with a clock that is a day ${direction}`, () => {
    test('grades of one card on two phones both count, once', async () => {
      await correctDevice.gradeCard(CARD_ID);
      await correctDevice.syncDatabase();
      await runWithSkew(async () => {
        await skewedDevice.gradeCard(CARD_ID);
        await skewedDevice.syncDatabase();
      });
      await correctDevice.syncDatabase();

      expect((await fetchServerData(correctDevice)).reviewLogs).toHaveLength(2);
      for (const device of [correctDevice, skewedDevice]) {
        expect({
          ...(await getStudyItem(device.database, CARD_ID)).card,
          ...(await getProfileSummary(device.database, Date.now())),
          ...(await getQueueStatus(device)),
        }).toMatchObject({reps: 2, totalXp: 3, pendingChangeCount: 0});
      }
    });

    test("a later edit replaces the other phone's", async () => {
      await runWithSkew(skewedDevice.syncDatabase);
      await saveDailyGoal(correctDevice, 15);
      await runWithClockOffset(skewMs + EDIT_DELAY_MS, () =>
        saveDailyGoal(skewedDevice, 20),
      );
      expect(await pullDailyGoal(correctDevice)).toBe(20);
    });

    test("an edit does not outlast the other phone's later one", async () => {
      await runWithSkew(() => saveDailyGoal(skewedDevice, 15));
      await runWithClockOffset(EDIT_DELAY_MS, () =>
        saveDailyGoal(correctDevice, 20),
      );
      expect(await runWithSkew(() => pullDailyGoal(skewedDevice))).toBe(20);
    });

    test('an edit made just after the clock changed arrives', async () => {
      await saveDailyGoal(skewedDevice, 15);
      await runWithSkew(() => saveDailyGoal(skewedDevice, 20));
      expect(await pullDailyGoal(correctDevice)).toBe(20);
    });

    test('an undo made just after the clock was corrected arrives', async () => {
      const log = await runWithSkew(() => skewedDevice.gradeCard(CARD_ID));
      await runWithSkew(skewedDevice.syncDatabase);
      await undoGrade(skewedDevice.database, log);
      await skewedDevice.syncDatabase();
      expect(await fetchServerData(correctDevice)).toMatchObject({
        reviewLogs: [{id: log.id, deleted: true}],
        cards: [{state: 'new'}],
      });
    });
  });
}
