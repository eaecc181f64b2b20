import {getStartOfNextDay} from '../src/domain/dates';
import {
  expect,
  getLabel,
  gradeCards,
  openApp,
  pressButton,
  quitReview,
  test,
} from './support/app';
import {createLearner, fetchServerData} from './support/devices';

test('Home changes at midnight without a restart', async ({page}) => {
  const learner = await createLearner();
  await learner.gradeCard('zh00001');
  await learner.syncDatabase();
  await page.clock.install({
    time: getStartOfNextDay(Date.now()) - 10 * 60 * 1000,
  });
  await openApp(page, learner);
  await expect(getLabel(page, '9 шинэ үг')).toBeVisible();

  await page.clock.fastForward('11:00');

  await expect(getLabel(page, '10 шинэ үг')).toBeVisible();
  await expect(getLabel(page, '1 давтах үг')).toBeVisible();
  await expect(getLabel(page, 'Өнөөдрийн оноо: 0 XP')).toBeVisible();
});

test.describe('in Seoul, with a profile made in Ulaanbaatar', () => {
  test.use({timezoneId: 'Asia/Seoul'});

  test('a review counts for the Seoul date, and the timezone updates', async ({
    page,
  }) => {
    const learner = await createLearner({
      settings: {timezone: 'Asia/Ulaanbaatar'},
    });
    // It is still 1 March in Ulaanbaatar.
    await page.clock.install({time: new Date('2026-03-02T00:30+09:00')});
    await openApp(page, learner);
    await pressButton(page, 'Давтаж эхлэх');
    await gradeCards(page, 1);
    await quitReview(page);

    await expect
      .poll(() => fetchServerData(learner))
      .toMatchObject({
        reviewLogs: [{localDate: '2026-03-02'}],
        settings: [{id: 'timezone', value: 'Asia/Seoul'}],
      });
  });
});
