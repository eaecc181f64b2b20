import {getHomeSummary} from '../../src/db/homeSummary';
import {listLevelEntryIds} from '../../test/database';
import {
  expect,
  getButton,
  getLabel,
  getText,
  gradeCards,
  openApp,
  pressButton,
  quitReview,
  selectRadio,
  signIn,
  test,
} from '../support/app';
import {
  createLearner,
  createUniqueName,
  fetchServerData,
} from '../support/devices';

const fetchServerCard = async learner =>
  (await fetchServerData(learner)).cards[0];

/** Creates a learner who graded `cardCount` HSK 1 cards Good on each of `daysAgoList`. */
const createLearnerWithHistory = async (cardCount, daysAgoList) => {
  const learner = await createLearner();
  const cardIds = await listLevelEntryIds(learner.database, 'hskV3', 1);
  for (const cardId of cardIds.slice(0, cardCount)) {
    for (const daysAgo of daysAgoList) {
      await learner.gradeCard(cardId, {daysAgo});
    }
  }
  await learner.syncDatabase();
  return learner;
};

test('first login with HSK 2 and a goal of 10 shows 10 new cards and no streak', async ({
  page,
}) => {
  await page.goto('/');
  await signIn(page, `${createUniqueName()}@example.com`);
  for (const option of [/Хятад хэл/, /HSK 2/, /Тогтмол/, /Орой/]) {
    await selectRadio(page, option);
    await pressButton(page, 'Үргэлжлүүлэх');
  }
  await pressButton(page, 'Суралцаж эхлэх');

  await expect(getLabel(page, '10 шинэ үг')).toBeVisible();
  await expect(getLabel(page, 'Дараалсан өдөр: 0')).toBeVisible();
  await expect(getText(page, 'HSK 2')).toBeVisible();
});

test('a new card graded Good is due in one day, with its ease unchanged', async ({
  page,
}) => {
  const learner = await createLearner();
  await openApp(page, learner);
  await pressButton(page, 'Давтаж эхлэх');
  await gradeCards(page, 1);
  await quitReview(page);

  await expect(getLabel(page, '9 шинэ үг')).toBeVisible();
  await expect(getLabel(page, '0 давтах үг')).toBeVisible();
  await expect
    .poll(() => fetchServerCard(learner))
    .toMatchObject({intervalDays: 1, reps: 1, ease: 2.5});
});

test('a 15-day card graded Again lapses to one day and ease 1.96', async ({
  page,
}) => {
  const learner = await createLearnerWithHistory(1, [22, 21, 15]);
  expect(await fetchServerCard(learner)).toMatchObject({
    intervalDays: 15,
    ease: 2.5,
    lapses: 0,
  });
  await openApp(page, learner);
  await pressButton(page, 'Давтаж эхлэх');
  await gradeCards(page, 1, 'Дахин');
  await quitReview(page);

  await expect
    .poll(() => fetchServerCard(learner))
    .toMatchObject({intervalDays: 1, lapses: 1, ease: 1.96});
});

test('one review extends a streak of 4 to 5', async ({page}) => {
  await openApp(page, await createLearnerWithHistory(1, [4, 3, 2, 1]));
  await expect(getLabel(page, 'Дараалсан өдөр: 4')).toBeVisible();
  await pressButton(page, 'Давтаж эхлэх');
  await gradeCards(page, 1);
  await quitReview(page);

  await expect(getLabel(page, 'Дараалсан өдөр: 5')).toBeVisible();
});

test('five offline reviews reach the server on reconnect, and due counts match', async ({
  page,
  context,
}) => {
  const learner = await createLearnerWithHistory(8, [1]);
  await openApp(page, learner);
  await expect(getLabel(page, '8 давтах үг')).toBeVisible();

  await context.setOffline(true);
  await pressButton(page, 'Давтаж эхлэх');
  await gradeCards(page, 5);
  await quitReview(page);
  await expect(getButton(page, 'Одоо илгээх')).toBeVisible();
  expect((await fetchServerData(learner)).reviewLogs).toHaveLength(8);

  await context.setOffline(false);
  await expect
    .poll(async () => (await fetchServerData(learner)).reviewLogs)
    .toHaveLength(13);
  await expect(getButton(page, 'Одоо илгээх')).toBeHidden();
  await expect(getLabel(page, '3 давтах үг')).toBeVisible();
  await learner.syncDatabase();
  expect((await getHomeSummary(learner.database, Date.now())).dueCount).toBe(3);
});
