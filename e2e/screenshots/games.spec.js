import {createGroup} from '../../src/db/groups';
import {MS_PER_DAY} from '../../src/domain/dates';
import {findEntryId} from '../../test/database';
import {
  expect,
  getButton,
  getText,
  openApp,
  openTab,
  pressButton,
  test,
} from '../support/app';
import {createLearner} from '../support/devices';
import {
  answerFalling,
  listPairs,
  listSentenceWords,
  listTileLabels,
  openGame,
  openHub,
  pressTiles,
  quitGame,
  saveResults,
  selectWords,
  studyWords,
} from '../support/games';
import {captureScreen} from '../support/screenshots';

const returnToHub = async page => {
  await quitGame(page);
  await pressButton(page, 'Дуусгах');
};

test('hub, tile games and result', async ({page}) => {
  const learner = await createLearner();
  await studyWords(learner, [
    '名胜古迹',
    '高考',
    '苹果',
    '猫',
    '图书馆',
    '压岁钱',
  ]);
  await saveResults(
    learner,
    [
      {game: 'falling', score: 340},
      {game: 'memory', score: 75},
    ],
    Date.now() - MS_PER_DAY,
  );
  await openHub(page, learner);
  await captureScreen(page, 'games/hub');

  await openGame(page, 'Хос тааруулах');
  const labels = (
    await listPairs(learner, await listTileLabels(page, 12))
  ).flat();
  await pressTiles(page, [labels[0], labels[3], ...labels.slice(0, 5)]);
  await captureScreen(page, 'games/match');
  await pressButton(page, 'Түр зогсоох');
  await captureScreen(page, 'games/paused');
  await pressButton(page, 'Үргэлжлүүлэх');
  await pressTiles(page, labels.slice(5));
  await expect(getButton(page, 'Дахин тоглох')).toBeVisible();
  await captureScreen(page, 'games/result');
  await pressButton(page, 'Хуваалцах');
  await captureScreen(page, 'games/share');
  await pressButton(page, /^Найзууддаа нийтлэх/);
  await captureScreen(page, 'games/post-form');
  await pressButton(page, 'Нийтлэх');
  await expect(getText(page, 'Амжилттай нийтэллээ')).toBeVisible();
  await captureScreen(page, 'games/posted');
  await pressButton(page, 'Дуусгах');

  await openGame(page, 'Ой тогтоолт');
  await pressTiles(
    page,
    [1, 2, 5].map(number => `Хаалттай карт ${number}`),
  );
  await captureScreen(page, 'games/memory');
  await returnToHub(page);

  await openGame(page, 'Унаж буй үгс');
  await answerFalling(page, learner, false);
  await captureScreen(page, 'games/falling');
  await returnToHub(page);
  await captureScreen(page, 'games/hub-limit');
});

test('tone and sentence games', async ({page}) => {
  const learner = await createLearner({
    isPremium: true,
    settings: {targets: ['zh', 'en'], zhLevel: 4, enLevel: 'C1'},
  });
  await openHub(page, learner);
  await captureScreen(page, 'games/hub-premium');

  await openGame(page, 'Хөг таних');
  await captureScreen(page, 'games/tone');
  const capturedVerdicts = new Set();
  while (capturedVerdicts.size < 2) {
    if (capturedVerdicts.size > 0) {
      await pressButton(page, 'Дараах');
    }
    await pressButton(page, 'саармаг хөг');
    await expect(getButton(page, 'Дараах')).toBeVisible();
    const verdict = (await getText(page, 'Зөв!').isVisible())
      ? 'correct'
      : 'wrong';
    if (!capturedVerdicts.has(verdict)) {
      capturedVerdicts.add(verdict);
      await captureScreen(page, `games/tone-${verdict}`);
    }
  }
  await returnToHub(page);

  await openGame(page, 'Өгүүлбэр бүтээх');
  const words = await listSentenceWords(page, learner);
  await selectWords(page, words.slice(0, 2));
  await captureScreen(page, 'games/sentence');
  await selectWords(page, words.slice(2));
  await pressButton(page, 'Шалгах');
  await captureScreen(page, 'games/sentence-correct');
  await returnToHub(page);

  await page.getByRole('tab', {name: /Англи/}).click();
  await expect(getButton(page, /Хөг таних/)).toBeHidden();
  await openGame(page, 'Өгүүлбэр бүтээх');
  await captureScreen(page, 'games/sentence-english');
  await selectWords(page, (await listSentenceWords(page, learner)).reverse());
  await pressButton(page, 'Шалгах');
  await captureScreen(page, 'games/sentence-wrong');
  await pressButton(page, 'Дуу яагаад гарахгүй байна вэ?');
  await captureScreen(page, 'games/no-voice');
});

test('a group with too few words', async ({page}) => {
  const learner = await createLearner();
  await createGroup(learner.database, {
    name: 'Хоол',
    lang: 'zh',
    cardIds: [await findEntryId(learner.database, '苹果')],
  });
  await learner.syncDatabase();
  await openApp(page, learner);
  await openTab(page, 'Багц');
  await page.getByText('Хоол', {exact: true}).click();
  await pressButton(page, 'Тоглох');
  await captureScreen(page, 'games/hub-group');
  await pressButton(page, /Хос тааруулах/);
  await expect(getText(page, 'Үг хүрэлцэхгүй байна')).toBeVisible();
  await captureScreen(page, 'games/too-few-words');
});
