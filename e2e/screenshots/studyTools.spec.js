import {createGroup} from '../../src/db/groups';
import {addDays, getLocalDate} from '../../src/domain/dates';
import {GRADES} from '../../src/domain/scheduling';
import {findEntryId} from '../../test/database';
import {
  expect,
  getButton,
  getLabel,
  gradeCards,
  openApp,
  openTab,
  pressButton,
  selectRadio,
  test,
} from '../support/app';
import {createLearner} from '../support/devices';
import {
  captureScreen,
  captureScrolledToText,
  captureWithText,
} from '../support/screenshots';
import {
  answerLevelCheck,
  markLevelKnown,
  seedGrades,
} from '../support/studyTools';

const SETTINGS = {targets: ['zh', 'en'], zhLevel: 4, enLevel: 'B2'};
const TEXTS = {
  zh: '随着经济的发展，越来越多的年轻人选择去乌兰巴托工作。他们说：“虽然压力很大，但是机会也不少！”\n2026年，我积累了丰富的经验。',
  en: 'Researchers in Ulaanbaatar don’t agree on whether "rapid" urban growth is sustainable.\nNevertheless, 45% of well-known experts acknowledge its profound consequences (and costs).',
};

test('progress, exam pace and backlog', async ({page}) => {
  const learner = await createLearner({settings: SETTINGS});
  await seedGrades(learner, 120, {daysAgo: 9});
  await seedGrades(learner, 3, {daysAgo: 8, grade: GRADES.again});
  for (const [cardCount, daysAgo] of [
    [12, 5],
    [30, 3],
    [36, 2],
    [60, 1],
  ]) {
    await seedGrades(learner, cardCount, {daysAgo});
  }
  await openApp(page, learner);
  await expect(getButton(page, '20 үг давтах')).toBeVisible();
  await captureScreen(page, 'tools/backlog');
  await pressButton(page, 'Шинэ үгийг түр зогсоох');
  await captureScreen(page, 'tools/backlog-paused');
  await pressButton(page, 'Сэргээх');
  await pressButton(page, '20 үг давтах');
  await gradeCards(page, 20);
  await captureScreen(page, 'tools/backlog-summary');
  await pressButton(page, 'Дуусгах');

  await pressButton(page, /^Миний ахиц/);
  await captureScreen(page, 'tools/progress');
  await captureScrolledToText(page, 'tools/progress-levels', 'Сурсан үгс');
  await captureScrolledToText(
    page,
    'tools/progress-hardest',
    'Ирэх 14 хоногийн давталт',
  );
  await pressButton(page, /^Шалгалтын бэлтгэл/);
  await openTab(page, 'Англи');
  await captureScreen(page, 'tools/exam-form-english');
  await openTab(page, 'Хятад');
  await pressButton(page, 'Дараагийн сар');
  await pressButton(page, 'Дараагийн сар');
  await selectRadio(page, /сарын 20$/);
  await captureScreen(page, 'tools/exam-form');
  await pressButton(page, /^Тооцоолох/);
  await captureScreen(page, 'tools/exam-late');
  await pressButton(page, /үг болгох$/);
  await captureScreen(page, 'tools/exam-on-time');
  await pressButton(page, 'Шалгалтаа өөрчлөх');
  await selectRadio(page, 'HSK 6');
  await pressButton(page, /^Тооцоолох/);
  await captureScreen(page, 'tools/exam-unreachable');
  await pressButton(page, 'Шалгалтаа өөрчлөх');
  await pressButton(page, 'Шалгалтыг хасах');
  await captureScreen(page, 'tools/exam-remove');
});

for (const [name, dayCount, level, expectedText] of [
  ['covered', 30, 1, 'Бүх үгийг үзсэн байна'],
  ['level-skipped', 30, 2, 'Сурч буй түвшин өөр байна'],
  ['today', 0, 4, 'Шалгалт өнөөдөр'],
  ['past', -3, 4, 'Шалгалтын өдөр өнгөрсөн'],
]) {
  test(`exam pace: ${name}`, async ({page}) => {
    const date = addDays(getLocalDate(Date.now()), dayCount);
    const learner = await createLearner({
      settings: {zhLevel: 4, zhExam: {date, level}},
    });
    await markLevelKnown(learner, 1);
    await openApp(page, learner);
    await pressButton(page, /^Миний ахиц/);
    await pressButton(page, /^HSK \d шалгалт/);
    await captureWithText(page, `tools/exam-${name}`, expectedText);
  });
}

test('empty progress, level check, known word and report', async ({page}) => {
  const learner = await createLearner({settings: SETTINGS});
  await openApp(page, learner);
  await pressButton(page, /^Миний ахиц/);
  await captureScrolledToText(page, 'tools/progress-empty', 'Тогтоолт');
  await pressButton(page, 'Буцах');
  await pressButton(page, 'Давтаж эхлэх');
  await pressButton(page, 'Энэ үгийг мэднэ');
  await captureScreen(page, 'tools/known-card');
  await pressButton(page, 'Картын үйлдлүүд');
  await pressButton(page, 'Алдаа мэдээлэх');
  await captureScreen(page, 'tools/report');
  await pressButton(page, 'Болих');
  await pressButton(page, 'Хаах');
  await openTab(page, 'Багц');
  await pressButton(page, /^HSK 4,/);
  await captureScreen(page, 'tools/known-deck');
  await pressButton(page, 'Буцах');

  await openTab(page, 'Би');
  await pressButton(page, 'Түвшин тогтоох');
  await captureScreen(page, 'tools/check-intro');
  await pressButton(page, 'Эхлэх');
  await captureScreen(page, 'tools/check-question');
  await answerLevelCheck(page, learner.database, 3);
  await captureScreen(page, 'tools/check-result');
  await pressButton(page, 'HSK 3 түвшнээс эхлэх');
  await expect(getButton(page, /^Хятад хэлний түвшин.*HSK 3/)).toBeVisible();
  await pressButton(page, 'Түвшин тогтоох');
  await openTab(page, 'Англи');
  await pressButton(page, 'Эхлэх');
  await pressButton(page, 'Энэ үгийг мэдэхгүй');
  await captureScreen(page, 'tools/check-english');
  await pressButton(page, 'Хаах');
  await captureWithText(page, 'tools/check-quit', 'Сорилыг орхих уу?');
});

test('typing practice in English', async ({page}) => {
  await openApp(page, await createLearner({settings: {targets: ['en']}}));
  await openTab(page, 'Багц');
  await pressButton(page, /^A1,/);
  await pressButton(page, 'Дасгал');
  await pressButton(page, /^Бичих/);
  await captureWithText(page, 'tools/practice-typing-en', /^Эхний үсэг/);
});

test('practice modes and the text reader', async ({page}) => {
  const learner = await createLearner({settings: SETTINGS});
  const cardId = await findEntryId(learner.database, '经济');
  await createGroup(learner.database, {
    name: 'Мэдээ',
    lang: 'zh',
    cardIds: [cardId],
  });
  await learner.gradeCard(cardId);
  await learner.syncDatabase();
  await openApp(page, learner);
  await openTab(page, 'Багц');
  await pressButton(page, /^Мэдээ/);
  await captureScreen(page, 'tools/practice-deck');
  await pressButton(page, 'Багцаа давтах');
  await captureScreen(page, 'review/empty');
  await pressButton(page, 'Дасгал хийх');
  await captureScreen(page, 'tools/practice-modes');
  await pressButton(page, /^Утгаар нь санах/);
  await captureScreen(page, 'tools/practice-meaning');
  await pressButton(page, 'Хариуг харах');
  await captureScreen(page, 'tools/practice-answer');
  await pressButton(page, 'Хаах');
  await pressButton(page, /^Сонсох/);
  await captureScreen(page, 'tools/practice-listening');
  await pressButton(page, 'Хаах');
  await pressButton(page, /^Бичих/);
  await captureScreen(page, 'tools/practice-typing');
  await getLabel(page, 'Пиньинь').fill('jinqi');
  await pressButton(page, 'Шалгах');
  await captureScreen(page, 'tools/practice-wrong');
  await pressButton(page, 'Дараах');
  await getLabel(page, 'Пиньинь').fill('jingji');
  await pressButton(page, 'Шалгах');
  await captureScreen(page, 'tools/practice-verdict');
  await pressButton(page, 'Дараах');
  await captureScreen(page, 'tools/practice-summary');
  await pressButton(page, 'Дуусгах');
  await pressButton(page, /^经济:/);
  await pressButton(page, /^Түр зогсоох/);
  await pressButton(page, 'Дасгал');
  await pressButton(page, /^Сонсох/);
  await captureWithText(page, 'tools/practice-empty', 'Дасгал хийх үг алга');
  await pressButton(page, 'Хаах');
  await pressButton(page, 'Буцах');
  await pressButton(page, 'Буцах');

  await pressButton(page, 'Эхээс үг түүх');
  await captureScreen(page, 'tools/reader-form');
  await pressButton(page, 'Үгсэд задлах');
  await captureScreen(page, 'tools/reader-no-words');
  for (const [lang, text] of Object.entries(TEXTS)) {
    await getLabel(page, 'Эх').fill(text);
    await pressButton(page, 'Үгсэд задлах');
    await captureScreen(page, `tools/reader-${lang}`);
    await pressButton(page, lang === 'zh' ? /^积累/ : /^Ulaanbaatar/);
    await captureScreen(page, `tools/reader-${lang}-word`);
    await pressButton(page, 'Хаах');
    await pressButton(page, 'Эхийг засах');
  }
  await getLabel(page, 'Эх').fill(TEXTS.zh.padEnd(20001, TEXTS.zh));
  await pressButton(page, 'Үгсэд задлах');
  await captureScreen(page, 'tools/reader-too-long');
  await getLabel(page, 'Эх').fill(TEXTS.zh.padEnd(20000, TEXTS.zh));
  await pressButton(page, 'Үгсэд задлах');
  await pressButton(page, /шинэ үгийг бүлэгт нэмэх$/);
  await captureScreen(page, 'tools/reader-groups');
});
