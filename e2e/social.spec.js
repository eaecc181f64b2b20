import {createGroup} from '../src/db/groups';
import {saveWord} from '../src/db/words';
import {createPost} from '../src/services/api/social';
import {API_URL} from './support/addresses';
import {
  expect,
  getButton,
  getLabel,
  getText,
  gradeCards,
  interceptRequest,
  openTab,
  pressButton,
  quitReview,
  test,
} from './support/app';
import {createLearner, fetchServerData} from './support/devices';
import {addFriends, createLearners, openSocialScreen} from './support/social';

test("two browsers see each other's request and XP live", async ({
  page,
  secondPage,
}) => {
  const [sender, recipient] = await createLearners(2);
  const senderName = sender.user.username;
  const recipientName = recipient.user.username;
  await Promise.all([
    openSocialScreen(page, sender, 'Найзууд'),
    openSocialScreen(secondPage, recipient, 'Найзууд'),
  ]);
  await expect(getText(secondPage, 'Найзтайгаа хамт сураарай')).toBeVisible();

  await getLabel(page, 'Найзаа нэрээр нь хайх').fill(recipientName);
  await pressButton(page, `${recipientName}: Найзаар нэмэх`);
  await pressButton(secondPage, `${senderName}: Зөвшөөрөх`);
  await expect(getText(page, 'Таны найз')).toBeVisible();

  await openTab(page, 'Нүүр');
  await pressButton(page, 'Давтаж эхлэх');
  await gradeCards(page, 1);
  await quitReview(page);
  await expect(
    getButton(secondPage, `1-р байр, ${senderName}, 2 XP`),
  ).toBeVisible();
});

test('a draft survives a blocked word, an outage and leaving the form', async ({
  page,
}) => {
  const text = '<script>Алим</script>';
  await openSocialScreen(page, await createLearner(), 'Нийтлэл');
  await pressButton(page, 'Нийтлэл бичих');
  await getLabel(page, 'Нийтлэлийн бичвэр').fill('NOVSH');
  await pressButton(page, 'Нийтлэх');
  await expect(getText(page, /хориотой үг/)).toBeVisible();

  await getLabel(page, 'Нийтлэлийн бичвэр').fill(text);
  await pressButton(page, 'Үг хавсаргах');
  await getLabel(page, 'Үг хайх').fill('苹果');
  await pressButton(page, /^苹果/);
  await page.route(`${API_URL}/posts`, route => route.abort());
  await pressButton(page, 'Нийтлэх');
  await expect(getText(page, 'Сүлжээ байхгүй')).toBeVisible();
  await page.unroute(`${API_URL}/posts`);

  await pressButton(page, 'Буцах');
  await pressButton(page, 'Нийтлэл бичих');
  await pressButton(page, 'Нийтлэх');
  await expect(page.getByRole('article')).toContainText(`${text}苹果`);
  await pressButton(page, 'Нийтлэл бичих');
  await expect(getLabel(page, 'Нийтлэлийн бичвэр')).toHaveValue('');
});

test("a failed like rolls back, and a friend's word is saved to a group", async ({
  page,
}) => {
  const [author, reader] = await createLearners(2);
  await addFriends(author, [reader]);
  const word = {lang: 'zh', headword: '奶茶', meaningMn: 'сүүтэй цай'};
  const attachedWordId = await saveWord(author.database, word);
  await createGroup(reader.database, {name: 'Хоол', lang: 'zh'});
  await Promise.all([author.syncDatabase(), reader.syncDatabase()]);
  await createPost(author.apiClient, {text: '', attachedWordId});
  await openSocialScreen(page, reader, 'Нийтлэл');

  const pendingRoute = interceptRequest(page, '**/like');
  await pressButton(page, 'Таалагдлаа, 0');
  await expect(getButton(page, 'Таалагдсаныг цуцлах, 1')).toBeVisible();
  await (await pendingRoute).abort();
  await expect(getButton(page, 'Таалагдлаа, 0')).toBeVisible();

  await pressButton(page, '奶茶: бүлэгт нэмэх');
  await page.getByRole('checkbox', {name: /Хоол/}).click();
  await expect
    .poll(() => fetchServerData(reader))
    .toMatchObject({words: [word], groupWords: [{deleted: false}]});
});
