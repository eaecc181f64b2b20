import {updateCardPreference} from '../../src/db/cardPreferences';
import {createGroup, deleteGroup} from '../../src/db/groups';
import {deleteWord, saveWord} from '../../src/db/words';
import {findEntryId} from '../../test/database';
import {
  getLabel,
  getText,
  openApp,
  openTab,
  pressButton,
  reconnectNetwork,
  selectRadio,
  test,
} from '../support/app';
import {createLearner} from '../support/devices';
import {
  captureScreen,
  captureScrolledToText,
  captureWithText,
} from '../support/screenshots';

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

test('dictionary and word detail', async ({page}) => {
  await openApp(page, await createLearnerWithGroups());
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
  await captureScrolledToText(
    page,
    'dictionary/word-usage',
    'Хараахан сураагүй',
  );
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
  await selectRadio(page, 'B1');
  await captureScreen(page, 'dictionary/level');
});

test('decks', async ({page}) => {
  await openApp(page, await createLearnerWithGroups());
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
  await pressButton(page, 'Үгийн үйлдлүүд');
  await pressButton(page, 'Үгийг устгах');
  await captureScreen(page, 'decks/delete-word');
  await pressButton(page, 'Болих');
  await pressButton(page, 'Буцах');
  await pressButton(page, /^苹果:/);
  await pressButton(page, 'Бүлгээс хасах');
  await captureScreen(page, 'decks/word-removed');
  await pressButton(page, 'Бүлгийн үйлдлүүд');
  await pressButton(page, 'Нэрийг солих');
  await captureScreen(page, 'decks/rename-group');
  await pressButton(page, 'Болих');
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
  await openApp(page, await createLearnerWithGroups());
  await openTab(page, 'Багц');
  await pressButton(page, 'Үг нэмэх');
  await captureScreen(page, 'word-form/empty');
  await getLabel(page, 'Үг (ханзаар)').fill('apple');
  await captureScreen(page, 'word-form/invalid');
  await getLabel(page, 'Үг (ханзаар)').fill('蒙古包');
  await pressButton(page, 'Автоматаар бөглөх');
  await captureWithText(page, 'word-form/reading-only', /зөвхөн галигийг/);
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
  await pressButton(page, /Сонгоогүй$/);
  await page.getByRole('checkbox', {name: 'Хоол'}).click();
  await captureScreen(page, 'word-form/group-picker');
  await pressButton(page, 'Болсон');
  await captureScrolledToText(page, 'word-form/examples', 'Жишээ 1');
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

test('an account without groups', async ({page}) => {
  await openApp(page, await createLearner());
  await openTab(page, 'Багц');
  await captureScreen(page, 'decks/list-new');
  await pressButton(page, /^HSK 1/);
  await pressButton(page, /^我:/);
  await pressButton(page, 'Бүлэгт нэмэх');
  await captureWithText(page, 'decks/no-groups', /анхны бүлгээ/);
});

test('a word and a group that another device deleted', async ({page}) => {
  const learner = await createLearner();
  const {database} = learner;
  const groupId = await createGroup(database, {name: 'Хоол', lang: 'zh'});
  const wordId = await saveWord(database, {
    lang: 'zh',
    headword: '奶茶',
    meaningMn: 'сүүтэй цай',
    groupIds: [groupId],
  });
  await learner.syncDatabase();
  await openApp(page, learner);
  await openTab(page, 'Багц');
  await pressButton(page, /^Хоол/);
  await pressButton(page, /^奶茶 /);
  await pressButton(page, 'Үгийн үйлдлүүд');
  await pressButton(page, 'Үгийг засах');

  await deleteWord(database, wordId);
  await deleteGroup(database, groupId);
  await learner.syncDatabase();
  await reconnectNetwork(page);
  await captureWithText(page, 'word-form/missing', /устгагдсан/);
  await getText(page, 'Буцах').click();
  await captureWithText(page, 'decks/missing-word', /устгагдсан/);
  await getText(page, 'Буцах').click();
  await captureWithText(page, 'decks/missing-deck', 'Энэ багц олдсонгүй');
});
