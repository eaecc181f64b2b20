import {saveEntryReport} from '../../src/db/entryReports';
import {findEntryId} from '../../test/database';
import {API_URL} from '../support/addresses';
import {expect, getLabel, pressButton, signIn, test} from '../support/app';
import {createLearner, createUniqueName} from '../support/devices';
import {fillVideoReel, openLink, signInAsEditor} from '../support/reels';

const VARIANTS = [
  {width: 320, colorScheme: 'dark'},
  {width: 1280, colorScheme: 'light'},
];

const capturePage = async (page, name) => {
  await page.waitForLoadState();
  for (const {width, colorScheme} of VARIANTS) {
    await page.setViewportSize({width, height: 1040});
    await page.emulateMedia({colorScheme});
    await page.screenshot({
      path: `screenshots/editor/${name}.${width}-${colorScheme}.png`,
    });
  }
};

test('sign-in and reels', async ({page}) => {
  await page.goto(`${API_URL}/admin`);
  await capturePage(page, 'sign-in');
  await signIn(page, `${createUniqueName()}@example.com`);
  await pressButton(page, 'Нэвтрэх');
  await capturePage(page, 'not-editor');

  await signInAsEditor(page);
  await fillVideoReel(page, {
    title: 'Үйл үг дунд нь ордог',
    body: '> 我**喝**茶。\n> *Wǒ hē chá.*\n> *Би цай уудаг.*',
  });
  await getLabel(page, 'Цаг товлох').check();
  await page.getByLabel('Нийтлэх цаг').fill('2020-01-01T09:00');
  await expect(page.locator('blockquote')).toBeVisible();
  await capturePage(page, 'reel-form');
  await pressButton(page, 'Хадгалах');
  await capturePage(page, 'reel-form-errors');
  await page.getByLabel('Нийтлэх цаг').fill('2099-01-01T09:00');
  await pressButton(page, 'Хадгалах');
  await capturePage(page, 'reels');
  await page.goto(`${API_URL}/admin/unknown`);
  await capturePage(page, 'not-found');
});

test('moderation and entry reports', async ({page}) => {
  await signInAsEditor(page);
  await openLink(page, 'Толийн алдаа');
  await capturePage(page, 'entry-reports-empty');

  const reporter = await createLearner();
  for (const [headword, reason, comment] of [
    ['花', 'meaning', '«Алаг эрээн» гэсэн утга нь дутуу байна.'],
    ['responsibility', 'audio', ''],
  ]) {
    const entryId = await findEntryId(reporter.database, headword);
    await saveEntryReport(reporter.database, {entryId, reason, comment});
  }
  await reporter.syncDatabase();
  await page.reload();
  await capturePage(page, 'entry-reports');

  const author = await createLearner();
  await author.apiClient.put(`/friends/requests/${reporter.user.id}`);
  await reporter.apiClient.put(`/friends/${author.user.id}`);
  const post = await author.apiClient.post('/posts', {
    text: 'Хямд утас зарна! <script>alert(1)</script>',
    attachedWordId: await findEntryId(author.database, '手机'),
  });
  await reporter.apiClient.post(`/posts/${post.id}/report`, {reason: 'spam'});
  await openLink(page, 'Гомдол');
  await capturePage(page, 'posts');
  await page.getByRole('button', {name: 'Нийтлэх эрхийг хаах'}).last().click();
  await capturePage(page, 'posts-suspended');
  await openLink(page, 'Хориотой үг');
  await capturePage(page, 'blocked-words');
});
