import {listDeckSummaries} from '../../src/db/decks';
import {
  expect,
  getButton,
  getLabel,
  getText,
  openApp,
  openTab,
  pressButton,
  selectRadio,
  test,
} from '../support/app';
import {createLearner} from '../support/devices';

/** Syncs `device`, and lists the names and sizes of its own-words deck and groups. */
const pullOwnDecks = async device => {
  await device.syncDatabase();
  const summaries = await listDeckSummaries(device.database);
  return summaries
    .filter(({deck}) => !deck.level)
    .map(({group, counts}) => [group?.name ?? 'ownWords', counts.total]);
};

test('an own word in a new group is new, and both reach a second device with their deletions', async ({
  page,
}) => {
  const learner = await createLearner();
  await openApp(page, learner);
  await openTab(page, 'Багц');
  await pressButton(page, 'Шинэ бүлэг');
  await getLabel(page, 'Бүлгийн нэр').fill('Хоол');
  await pressButton(page, 'Үүсгэх');
  await expect(getText(page, 'Одоогоор үг алга')).toBeVisible();
  await pressButton(page, 'Үг нэмэх');
  await getLabel(page, 'Үг (ханзаар)').fill('苹果');
  await getLabel(page, 'Монгол утга').fill('алим');
  await pressButton(page, 'Хадгалах');

  await expect(getText(page, '1 үг')).toBeVisible();
  await expect(getLabel(page, 'Шинэ: 1')).toBeVisible();
  await expect
    .poll(() => pullOwnDecks(learner))
    .toEqual([
      ['ownWords', 1],
      ['Хоол', 1],
    ]);

  await pressButton(page, '苹果: Шинэ. Үйлдлүүд');
  await pressButton(page, 'Үгийг устгах');
  await pressButton(page, 'Устгах');
  await pressButton(page, 'Бүлгийн үйлдлүүд');
  await pressButton(page, 'Бүлгийг устгах');
  await pressButton(page, 'Устгах');
  await expect.poll(() => pullOwnDecks(learner)).toEqual([['ownWords', 0]]);
});

test('"apple" as a Chinese headword shows an error and disables Save', async ({
  page,
}) => {
  await openApp(page, await createLearner());
  await openTab(page, 'Багц');
  await pressButton(page, 'Үг нэмэх');
  await getLabel(page, 'Үг (ханзаар)').fill('apple');
  await getLabel(page, 'Монгол утга').fill('алим');

  await expect(page.getByRole('alert')).toHaveText(
    'Хятад үгийг 1–8 ханзаар бичээрэй.',
  );
  await expect(getButton(page, 'Хадгалах')).toBeDisabled();
  await openTab(page, 'Англи');
  await expect(getButton(page, 'Хадгалах')).toBeEnabled();
});

test('searching 学 with the HSK 1 filter lists only HSK 1 entries and is saved to history', async ({
  page,
}) => {
  await openApp(page, await createLearner());
  await openTab(page, 'Толь');
  await getLabel(page, 'Үг хайх').fill('学');
  const results = page.getByRole('button', {name: /学/});
  const otherLevelResults = results.filter({hasNotText: 'HSK 1'});
  await expect(otherLevelResults.first()).toBeAttached();
  await selectRadio(page, 'HSK 1');

  await expect(otherLevelResults).toHaveCount(0);
  await expect(results.filter({hasText: '同学'})).toBeVisible();
  await getLabel(page, 'Үг хайх').press('Enter');
  await pressButton(page, 'Хайлтыг арилгах');
  await expect(getButton(page, '学 Хятад')).toBeVisible();
});
