import {updateCardPreference} from '../../src/db/cardPreferences';
import {createGroup} from '../../src/db/groups';
import {saveWord} from '../../src/db/words';
import {findEntryId} from '../../test/database';
import {getLabel, openApp, openTab, pressButton, test} from '../support/app';
import {createLearner} from '../support/devices';
import {captureScreen} from '../support/screenshots';

const createLearnerWithGroups = async () => {
  const learner = await createLearner({settings: {targets: ['zh', 'en']}});
  const {database} = learner;
  const cardIds = await Promise.all(
    ['苹果', '米饭', '茶', '饺子', '西红柿'].map(headword =>
      findEntryId(database, headword),
    ),
  );
  await createGroup(database, {
    name: 'Ажлын ярилцлагад хэрэг болох англи үгс',
    lang: 'en',
  });
  const groupId = await createGroup(database, {
    name: 'Хоол',
    lang: 'zh',
    cardIds,
  });
  await saveWord(database, {
    lang: 'zh',
    headword: '内蒙古手把羊肉汤',
    reading: 'nei4meng3gu3shou3ba3yang2rou4tang1',
    meaningMn: 'чанасан хонины махны шөл',
    groupIds: [groupId],
  });
  await learner.gradeCard(cardIds[0], {daysAgo: 3});
  await learner.gradeCard(cardIds[0], {daysAgo: 2});
  await learner.gradeCard(cardIds[1]);
  await updateCardPreference(database, cardIds[2], {suspended: true});
  await learner.syncDatabase();
  return learner;
};

test.beforeEach(async ({page}) =>
  openApp(page, await createLearnerWithGroups()),
);

test('dictionary and word detail', async ({page}) => {
  await openTab(page, 'Толь');
  await captureScreen(page, 'dictionary/empty');
  for (const [name, query] of [
    ['no-results', '马头琴'],
    ['other-language', 'studies'],
    ['results', 'xue'],
  ]) {
    await getLabel(page, 'Үг хайх').fill(query);
    await captureScreen(page, `dictionary/${name}`);
  }
  await pressButton(page, /^学生/);
  await captureScreen(page, 'dictionary/word');
  await pressButton(page, 'Бүлэгт нэмэх');
  await page.getByRole('checkbox', {name: 'Хоол'}).click();
  await captureScreen(page, 'dictionary/add-to-group');
  await pressButton(page, 'Болсон');
  await pressButton(page, 'Үгийн үйлдлүүд');
  await captureScreen(page, 'dictionary/word-actions');
  await pressButton(page, 'Утгыг нь өөрөө бичих');
  await captureScreen(page, 'dictionary/own-meaning');
  await pressButton(page, 'Болих');
  await pressButton(page, 'Буцах');
  await openTab(page, 'Англи');
  await getLabel(page, 'Үг хайх').fill('yavah');
  await captureScreen(page, 'dictionary/english-results');
  await pressButton(page, /^go \//);
  await captureScreen(page, 'dictionary/english-word');
  await pressButton(page, 'Буцах');
  await pressButton(page, 'Хайлтыг арилгах');
  await captureScreen(page, 'dictionary/history');
  await pressButton(page, 'Арилгах');
  await captureScreen(page, 'dictionary/clear-history');
  await pressButton(page, 'Болих');
  await page.getByRole('radio', {name: 'B1'}).click();
  await captureScreen(page, 'dictionary/level');
});

test('decks', async ({page}) => {
  await openTab(page, 'Багц');
  await captureScreen(page, 'decks/list');
  await pressButton(page, /^HSK 1/);
  await captureScreen(page, 'decks/level');
  await pressButton(page, 'Буцах');
  await pressButton(page, /^Хоол/);
  await captureScreen(page, 'decks/group');
  await pressButton(page, /^内蒙古手把羊肉汤:/);
  await captureScreen(page, 'decks/word-actions');
  await pressButton(page, 'Үгийг засах');
  await captureScreen(page, 'word-form/edit');
  await pressButton(page, 'Хадгалах');
  await pressButton(page, /^内蒙古手把羊肉汤 /);
  await captureScreen(page, 'decks/own-word');
  await pressButton(page, 'Буцах');
  await pressButton(page, 'Бүлгийн үйлдлүүд');
  await captureScreen(page, 'decks/group-actions');
  await pressButton(page, 'Бүлгийг устгах');
  await captureScreen(page, 'decks/delete-group');
  await pressButton(page, 'Устгах');
  await pressButton(page, 'Шинэ бүлэг');
  await getLabel(page, 'Бүлгийн нэр').fill('Аялал');
  await captureScreen(page, 'decks/new-group');
  await pressButton(page, 'Үүсгэх');
  await captureScreen(page, 'decks/empty-group');
});

test('word form and import', async ({page, context}) => {
  await openTab(page, 'Багц');
  await pressButton(page, 'Үг нэмэх');
  await getLabel(page, 'Үг (ханзаар)').fill('apple');
  await captureScreen(page, 'word-form/invalid');
  await context.setOffline(true);
  for (const [name, headword] of [
    ['duplicate-offline', '内蒙古手把羊肉汤'],
    ['candidates', '只'],
  ]) {
    await getLabel(page, 'Үг (ханзаар)').fill(headword);
    await pressButton(page, 'Автоматаар бөглөх');
    await captureScreen(page, `word-form/${name}`);
  }
  await pressButton(page, /^只 zhī/);
  await captureScreen(page, 'word-form/autofilled');
  await pressButton(page, 'Буцах');
  await captureScreen(page, 'word-form/discard');
  await pressButton(page, 'Хадгалахгүй гарах');

  await pressButton(page, 'Жагсаалт оруулах');
  await captureScreen(page, 'word-import/form');
  await pressButton(page, 'Урьдчилан харах');
  await captureScreen(page, 'word-import/refused');
  await getLabel(page, 'Үгийн жагсаалт').fill('123,тоо');
  await pressButton(page, 'Урьдчилан харах');
  await captureScreen(page, 'word-import/no-words');
  await pressButton(page, 'Жагсаалтаа засах');
  await getLabel(page, 'Үгийн жагсаалт').fill(
    '蒙古包 meng3gu3bao1 - гэр\n苹果\n学习\n123,тоо\n马头琴',
  );
  await pressButton(page, 'Урьдчилан харах');
  await captureScreen(page, 'word-import/preview');
  await openTab(page, 'Алгасах: 2');
  await captureScreen(page, 'word-import/skipped');
});
