import {API_URL} from './support/addresses';
import {
  expect,
  getLabel,
  getText,
  interceptRequest,
  pressButton,
  test,
} from './support/app';
import {
  fillVideoReel,
  getActiveReel,
  getLikeButton,
  openReels,
  signInAsEditor,
  viewFreeReels,
} from './support/reels';

// The editor's test adds a Chinese reel, so the others use the English feed.
const ENGLISH_LEARNER = {settings: {targets: ['en']}};

test('an editor publishes a video reel, which plays only while visible', async ({
  page,
  secondPage: editorPage,
}) => {
  const expectedText = 'Сонсоорой <script>alert(1)</script>';
  await signInAsEditor(editorPage);
  await fillVideoReel(editorPage, {
    title: 'Хөгийн дасгал',
    body: '**Сонсоорой** <script>alert(1)</script>',
  });
  await expect(getLabel(editorPage, 'Урьдчилан харах')).toContainText(
    expectedText,
  );
  await pressButton(editorPage, 'Хадгалах');
  await expect(getText(editorPage, 'Рийлийг нийтэллээ.')).toBeVisible();

  await openReels(page);
  await expect(getActiveReel(page)).toContainText(expectedText);
  const video = page.locator('video');
  await expect
    .poll(() => video.evaluate(element => element.currentTime))
    .toBeGreaterThan(0);
  await pressButton(page, 'Видео түр зогсоох');
  await expect(video).toHaveJSProperty('paused', true);
  await pressButton(page, 'Дараагийн рийл');
  await expect(video).toHaveCount(0);
});

test('the sixth reel of a free user opens the Paywall', async ({page}) => {
  await openReels(page, ENGLISH_LEARNER);
  await viewFreeReels(page);
  await pressButton(page, 'Дараагийн рийл');
  await expect(getText(page, 'Тоть Премиум')).toBeVisible();
});

test('reels load on retry after a network failure', async ({page}) => {
  await page.route(`${API_URL}/reels?*`, route => route.abort(), {times: 1});
  await openReels(page, ENGLISH_LEARNER);
  await expect(getText(page, 'Сүлжээ байхгүй')).toBeVisible();
  await pressButton(page, 'Дахин оролдох');
  await expect(getActiveReel(page)).toContainText('Зөвлөгөө · Англи хэл');
});

test('a like shows at once and rolls back when its request fails', async ({
  page,
}) => {
  const pendingRoute = interceptRequest(page, `${API_URL}/reels/*/like`);
  await openReels(page, ENGLISH_LEARNER);
  await getLikeButton(page).click();
  await expect(getLikeButton(page)).toBeChecked();
  await (await pendingRoute).abort();
  await expect(getLikeButton(page)).not.toBeChecked();
});
