import {createGroup} from '../src/db/groups';
import {getSettings} from '../src/db/settings';
import {GRADES} from '../src/domain/scheduling';
import {findEntryId} from '../test/database';
import {
  expect,
  getButton,
  getLabel,
  getText,
  gradeCards,
  openApp,
  openTab,
  pressButton,
  selectRadio,
  test,
} from './support/app';
import {
  createDevice,
  createLearner,
  createUniqueName,
  fetchServerData,
} from './support/devices';
import {openLink, signInAsEditor} from './support/reels';
import {answerLevelCheck, seedGrades} from './support/studyTools';

const pullSettings = async device => {
  await device.syncDatabase();
  return getSettings(device.database);
};

test('Progress shows the history offline and practises the hardest words', async ({
  page,
  context,
}) => {
  const learner = await createLearner();
  await seedGrades(learner, 4, {daysAgo: 2});
  await seedGrades(learner, 1, {daysAgo: 1, grade: GRADES.again});
  await seedGrades(learner, 4, {daysAgo: 1});
  await openApp(page, learner);
  await expect(getLabel(page, '1 давтах үг')).toBeVisible();
  await context.setOffline(true);
  await pressButton(page, /^Миний ахиц/);

  await expect(getLabel(page, 'Тогтоолт: 75%')).toBeVisible();
  await expect(getLabel(page, /^HSK 1, .*: 3\. Сурч буй: 1$/)).toBeVisible();
  await expect(getLabel(page, /сарын \d+: 3 үг$/)).toBeVisible();
  await pressButton(page, 'Хэцүү үгсээ бататгах');
  await pressButton(page, /^Утгаар нь санах/);
  await expect(getText(page, '0 / 1')).toBeVisible();
});

test('the level check sets the level in onboarding, and a known word is reversible', async ({
  page,
}) => {
  const device = await createDevice(`${createUniqueName()}@example.com`);
  await openApp(page, device);
  await pressButton(page, 'Үргэлжлүүлэх');
  await pressButton(page, 'Сорилоор түвшнээ тогтоох');
  await pressButton(page, 'Эхлэх');
  await answerLevelCheck(page, device.database, 4);
  await pressButton(page, 'HSK 4 түвшнээс эхлэх');
  await expect(page.getByRole('radio', {name: /HSK 4/})).toBeChecked();
  for (let step = 0; step < 3; step += 1) {
    await pressButton(page, 'Үргэлжлүүлэх');
  }
  await pressButton(page, 'Суралцаж эхлэх');

  await pressButton(page, 'Давтаж эхлэх');
  await pressButton(page, 'Энэ үгийг мэднэ');
  await expect(getButton(page, 'Сүүлийн үйлдлийг буцаах')).toBeEnabled();
  await pressButton(page, 'Хаах');
  await expect(getLabel(page, '10 шинэ үг')).toBeVisible();
  await expect
    .poll(() => fetchServerData(device))
    .toMatchObject({cardPreferences: [{known: true}], reviewLogs: []});

  await openTab(page, 'Багц');
  await pressButton(page, /^HSK 4,/);
  await pressButton(page, /: Мэддэг\. Үйлдлүүд$/);
  await pressButton(page, /^Сурах үгсдээ буцаах/);
  await expect
    .poll(() => fetchServerData(device))
    .toMatchObject({cardPreferences: [{known: false}]});
});

test('an exam date offers the daily goal that covers the level', async ({
  page,
}) => {
  const learner = await createLearner();
  await page.clock.install({time: new Date('2026-03-01T12:00+08:00')});
  await openApp(page, learner);
  await openTab(page, 'Би');
  await pressButton(page, 'Шалгалтын бэлтгэл');
  await selectRadio(page, '3-р сарын 21');
  await pressButton(page, /^Тооцоолох/);
  await pressButton(page, 'Өдөрт 15 үг болгох');

  await expect(getText(page, 'Энэ хурдаараа амжина')).toBeVisible();
  await expect
    .poll(() => pullSettings(learner))
    .toMatchObject({dailyGoal: 15, zhExam: {date: '2026-03-21', level: 1}});
});

test('the three practice modes leave the schedule unchanged', async ({
  page,
}) => {
  const learner = await createLearner();
  const cardId = await findEntryId(learner.database, '苹果');
  await createGroup(learner.database, {
    name: 'Хоол',
    lang: 'zh',
    cardIds: [cardId],
  });
  await learner.gradeCard(cardId, {daysAgo: 1});
  await learner.syncDatabase();
  await openApp(page, learner);
  await openTab(page, 'Багц');
  await pressButton(page, /^Хоол/);
  await pressButton(page, 'Дасгал');
  for (const mode of [/^Утгаар нь санах/, /^Сонсох/]) {
    await pressButton(page, mode);
    await gradeCards(page, 1, 'Саналаа');
    await expect(getLabel(page, '100% зөв')).toBeVisible();
    await pressButton(page, 'Дахин дасгал хийх');
  }
  await pressButton(page, /^Бичих/);
  for (const [text, expectedVerdict] of [
    ['ping1guo3', 'Хөг нь зөрлөө'],
    ['Ping2 guo3', 'Зөв!'],
  ]) {
    await getLabel(page, 'Пиньинь').fill(text);
    await pressButton(page, 'Шалгах');
    await expect(getText(page, expectedVerdict)).toBeVisible();
    await pressButton(page, 'Дараах');
  }
  await expect(getLabel(page, '0% зөв')).toBeVisible();

  await page.reload();
  await expect(getLabel(page, '1 давтах үг')).toBeVisible();
});

test('a backlog comes in rounds of 20, and new cards can be paused', async ({
  page,
}) => {
  const learner = await createLearner();
  await seedGrades(learner, 45, {daysAgo: 8});
  await openApp(page, learner);
  await pressButton(page, 'Шинэ үгийг түр зогсоох');
  await pressButton(page, '20 үг давтах');
  await gradeCards(page, 20);
  await expect(getText(page, 'Давтах 25 үг үлдлээ')).toBeVisible();
  await pressButton(page, 'Дараагийн 20 үг');

  await expect(getText(page, '0 / 20')).toBeVisible();
  await expect
    .poll(() => pullSettings(learner))
    .toMatchObject({newCardsPaused: true});
});

test('the new words of a pasted text go into a group', async ({page}) => {
  const learner = await createLearner({settings: {zhLevel: 2}});
  await createGroup(learner.database, {name: 'Нийтлэл', lang: 'zh'});
  await learner.syncDatabase();
  await openApp(page, learner);
  await openTab(page, 'Багц');
  await pressButton(page, 'Эхээс үг түүх');
  await getLabel(page, 'Эх').fill('我们要保护环境。');
  await pressButton(page, 'Үгсэд задлах');
  await expect(getLabel(page, 'Мэддэг үгсийн хувь: 50%')).toBeVisible();
  await expect(getButton(page, '保护: Шинэ')).toContainText('bǎohù');

  await pressButton(page, '保护: Шинэ');
  await expect(getText(page, /хамгаалах/)).toBeVisible();
  await pressButton(page, 'Хаах');
  await pressButton(page, '2 шинэ үгийг бүлэгт нэмэх');
  await page.getByRole('checkbox', {name: 'Нийтлэл'}).click();
  await expect
    .poll(async () => (await fetchServerData(learner)).groupWords)
    .toHaveLength(2);
});

test('a report made offline changes the card at once and reaches the editor later', async ({
  page,
  context,
}) => {
  const learner = await createLearner();
  const meaningMn = `зассан утга ${createUniqueName()}`;
  await openApp(page, learner);
  await pressButton(page, 'Давтаж эхлэх');
  await pressButton(page, 'Хариуг харах');
  await context.setOffline(true);
  await pressButton(page, 'Картын үйлдлүүд');
  await pressButton(page, 'Алдаа мэдээлэх');
  await getLabel(page, 'Зөв утга').fill(` ${meaningMn} `);
  await pressButton(page, 'Илгээх');
  await expect(getText(page, meaningMn)).toBeVisible();

  await context.setOffline(false);
  await pressButton(page, 'Хаах');
  await expect
    .poll(() => fetchServerData(learner))
    .toMatchObject({
      entryReports: [
        {entryId: 'zh00001', reason: 'meaning', comment: meaningMn},
      ],
      cardPreferences: [{meaningMn}],
    });
  await signInAsEditor(page);
  await openLink(page, 'Толийн алдаа');
  await expect(getText(page, meaningMn)).toBeVisible();
});
