import {updateSettings} from '../../src/db/settings';
import {MAX_DAILY_GOAL} from '../../src/domain/settings';
import {findEntryId} from '../../test/database';
import {API_URL} from '../support/addresses';
import {
  expect,
  getButton,
  getLabel,
  getText,
  gradeCards,
  interceptRequest,
  openApp,
  pressButton,
  reconnectNetwork,
  requestCode,
  selectRadio,
  test,
} from '../support/app';
import {createLearner, createUniqueName} from '../support/devices';
import {captureScreen, captureWithText} from '../support/screenshots';
import {markLevelKnown, seedGrades} from '../support/studyTools';

test('sign-in and onboarding', async ({page}) => {
  await page.goto('/');
  await expect(getButton(page, 'Код авах')).toBeVisible();
  await captureScreen(page, 'sign-in/welcome');
  const code = await requestCode(page, `${createUniqueName()}@example.com`);
  await captureScreen(page, 'sign-in/code');
  await getLabel(page, '6 оронтой код').fill('000000');
  await captureScreen(page, 'sign-in/wrong-code');
  await getLabel(page, '6 оронтой код').fill(code);

  await selectRadio(page, /Хоёуланг нь/);
  await pressButton(page, 'Буцах');
  await captureScreen(page, 'onboarding/exit');
  await pressButton(page, 'Болих');
  for (const step of ['targets', 'zh-level', 'en-level', 'goal', 'reminder']) {
    await captureScreen(page, `onboarding/${step}`);
    await pressButton(page, 'Үргэлжлүүлэх');
  }
  await page.route(`${API_URL}/account`, route => route.abort());
  await pressButton(page, 'Суралцаж эхлэх');
  await captureScreen(page, 'onboarding/username-offline');
});

test('restore on a new phone', async ({page}) => {
  const pendingRoute = interceptRequest(page, `${API_URL}/sync`);
  await openApp(page, await createLearner());
  await expect(getText(page, 'Ахицыг тань татаж байна')).toBeVisible();
  await captureScreen(page, 'sign-in/restore');
  await (await pendingRoute).abort();
  await captureScreen(page, 'sign-in/restore-offline');
});

test('Home and review', async ({page, context}) => {
  const learner = await createLearner({
    settings: {targets: ['zh', 'en'], enLevel: 'B2', dailyGoal: 5},
  });
  await learner.gradeCard(await findEntryId(learner.database, '苹果'), {
    daysAgo: 3,
  });
  await learner.gradeCard(await findEntryId(learner.database, '花'), {
    daysAgo: 2,
  });
  await learner.gradeCard(
    await findEntryId(learner.database, 'responsibility'),
    {daysAgo: 1},
  );
  await learner.syncDatabase();
  await openApp(page, learner);
  await expect(getButton(page, 'Давтаж эхлэх')).toBeVisible();
  await captureScreen(page, 'home/due');

  await pressButton(page, 'Давтаж эхлэх');
  await captureScreen(page, 'review/question');
  for (const name of ['answer', 'two-senses']) {
    await pressButton(page, 'Хариуг харах');
    await captureScreen(page, `review/${name}`);
    await pressButton(page, /^Дахин/);
  }
  await pressButton(page, 'Хариуг харах');
  await captureScreen(page, 'review/english');
  await pressButton(page, 'Дуудлага сонсох');
  await captureScreen(page, 'review/no-voice');
  await pressButton(page, 'Ойлголоо');
  await pressButton(page, 'Картын үйлдлүүд');
  await captureScreen(page, 'review/actions');
  await pressButton(page, /^Түр зогсоох/);

  await context.setOffline(true);
  await gradeCards(page, 7);
  await captureScreen(page, 'review/summary');
  await pressButton(page, 'Алдсан 2 үгээ харах');
  await captureScreen(page, 'review/missed-words');
  await pressButton(page, 'Хаах');
  await pressButton(page, 'Дуусгах');
  await captureScreen(page, 'home/caught-up-unsynced');
  await pressButton(page, 'Шинэ үг сурах');
  await captureScreen(page, 'home/raise-goal');
});

test('Home of a new account, and at each limit of new cards', async ({
  page,
}) => {
  const learner = await createLearner();
  await openApp(page, learner);
  await captureWithText(page, 'home/new', 'Давтаж эхлэх');

  const captureLimit = async (name, settings, expectedText) => {
    await updateSettings(learner.database, settings);
    await learner.syncDatabase();
    await reconnectNetwork(page);
    await pressButton(page, 'Шинэ үг сурах');
    await captureWithText(page, `home/${name}`, expectedText);
    await pressButton(page, /^(Болих|Ойлголоо)$/);
  };
  await captureLimit('paused', {newCardsPaused: true}, /^Сэргээвэл/);
  await seedGrades(learner, MAX_DAILY_GOAL);
  await captureLimit('max-goal', {newCardsPaused: false}, /дээд хэмжээнд/);
});

test('Home with no new word left', async ({page}) => {
  const learner = await createLearner({settings: {zhLevel: 6}});
  await markLevelKnown(learner, 6);
  await openApp(page, learner);
  await pressButton(page, 'Шинэ үг сурах');
  await captureWithText(page, 'home/level-finished', 'Шинэ үг үлдсэнгүй');
});
