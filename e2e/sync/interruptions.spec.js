import {expect, test} from '@playwright/test';
import {getProfileSummary} from '../../src/db/profileSummary';
import {MS_PER_DAY} from '../../src/domain/dates';
import {getQueueStatus, syncDatabase} from '../../src/sync/syncDatabase';
import {runWithCallLimit} from '../../test/interruptions';
import {getStudyItem} from '../../test/records';
import {createDevice, createLearner, fetchServerData} from '../support/devices';

// A card's first grade and one review.
const XP_PER_CARD = 3;

for (const [description, clockOffsetMs] of [
  ['a sync', 0],
  ['a sync that restamps its records', MS_PER_DAY],
]) {
  test(`${description} loses and doubles nothing when terminated at any call`, async () => {
    const otherDevice = await createLearner();
    const device = await createDevice(otherDevice.email);
    const {database, storage, apiClient} = device;
    const logs = [];

    let isComplete = false;
    for (let callCount = 0; !isComplete; callCount += 1) {
      const cardCount = callCount + 1;
      const cardId = `zh${String(cardCount).padStart(5, '0')}`;
      logs.push(await otherDevice.gradeCard(cardId, {daysAgo: 1}));
      await otherDevice.syncDatabase();
      await database.runAsync('UPDATE syncMetadata SET clockOffsetMs = ?', [
        clockOffsetMs,
      ]);
      logs.push(await device.gradeCard(cardId));

      isComplete = await runWithCallLimit(
        {database, storage, apiClient},
        callCount,
        syncDatabase,
      );
      await device.syncDatabase();

      expect(
        {
          ...(await getStudyItem(database, cardId)).card,
          ...(await getProfileSummary(database, Date.now())),
          ...(await getQueueStatus(device)),
        },
        `terminated after ${callCount} calls`,
      ).toMatchObject({
        reps: 2,
        totalXp: XP_PER_CARD * cardCount,
        pendingChangeCount: 0,
      });
    }

    const {cards, reviewLogs} = await fetchServerData(device);
    const listIds = records => records.map(({id}) => id).sort();
    expect(listIds(reviewLogs)).toEqual(listIds(logs));
    expect(cards.map(card => card.reps)).toEqual(
      Array(logs.length / 2).fill(2),
    );
  });
}
