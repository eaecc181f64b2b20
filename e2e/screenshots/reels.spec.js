import {API_URL} from '../support/addresses';
import {expect, getButton, getText, pressButton, test} from '../support/app';
import {
  fillVideoReel,
  getActiveReel,
  getLikeButton,
  openReels,
  signInAsEditor,
  viewFreeReels,
} from '../support/reels';
import {captureScreen} from '../support/screenshots';

const FEED_URL = `${API_URL}/reels?*`;
const LAST_STARTER_TITLE = 'if-ийн ард will хэрэггүй';

const selectTag = (page, name) => page.getByRole('radio', {name}).click();

test('text reels and the daily limit', async ({page}) => {
  await openReels(page, {settings: {targets: ['zh', 'en']}});
  await getLikeButton(page).click();
  await captureScreen(page, 'reels/tip');
  await viewFreeReels(page);
  await captureScreen(page, 'reels/grammar');
  await pressButton(page, 'Дараагийн рийл');
  await expect(getText(page, 'Тоть Премиум')).toBeVisible();
  await pressButton(page, 'Буцах');
  await captureScreen(page, 'reels/locked');
  await selectTag(page, 'Соёл');
  await captureScreen(page, 'reels/culture');
});

test('loading, offline and empty', async ({page}) => {
  const pendingRoute = new Promise(resolve =>
    page.route(FEED_URL, resolve, {times: 1}),
  );
  await openReels(page, {settings: {targets: ['en']}});
  await captureScreen(page, 'reels/loading');
  await (await pendingRoute).abort();
  await captureScreen(page, 'reels/offline');
  await page.route(`${API_URL}/reels/*/view`, route => route.abort());
  await pressButton(page, 'Дахин оролдох');
  await expect(getActiveReel(page)).toContainText('Сүлжээ байхгүй');
  await captureScreen(page, 'reels/card-offline');
  await page.route(FEED_URL, route =>
    route.fulfill({json: {reels: [], nextCursor: null, remainingCount: 5}}),
  );
  await selectTag(page, 'Соёл');
  await captureScreen(page, 'reels/empty');
});

test('every starter reel fits a 320×568 screen', async ({page}) => {
  await page.setViewportSize({width: 320, height: 568});
  await page.emulateMedia({reducedMotion: 'reduce'});
  await openReels(page, {isPremium: true, settings: {targets: ['zh', 'en']}});
  const reel = getActiveReel(page);
  const titles = new Set();
  while (!titles.has(LAST_STARTER_TITLE)) {
    const title = await reel.getByRole('heading').textContent();
    const overflowHeight = await reel.evaluate(card =>
      Math.max(
        ...[...card.children].map(
          child => child.scrollHeight - child.clientHeight,
        ),
      ),
    );
    titles.add(title);
    expect.soft(overflowHeight, title).toBe(0);
    await pressButton(page, 'Дараагийн рийл');
    await reel
      .getByRole('heading')
      .filter({hasText: title})
      .waitFor({state: 'hidden'});
  }
  expect(titles.size).toBeGreaterThanOrEqual(90);
  await expect(getText(page, 'Бүгдийг нь үзлээ!')).toBeInViewport();
  await page.screenshot({path: 'screenshots/reels/end.320-light.png'});
});

test('video', async ({page, secondPage: editorPage}) => {
  await signInAsEditor(editorPage);
  await fillVideoReel(editorPage, {
    title: 'Дөрвөн хөгийг дагаж хэлээрэй',
    body: 'Эхлээд сонсоод, дараа нь **mā, má, mǎ, mà** гэж чангаар давтаарай.',
  });
  await pressButton(editorPage, 'Хадгалах');
  await openReels(page, {isPremium: true});
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
  await captureScreen(page, 'reels/video');
  await pressButton(page, 'Видео түр зогсоох');
  await getButton(page, 'Видео тоглуулах').waitFor();
  await page.screenshot({path: 'screenshots/reels/video-paused.390-light.png'});
  await page.route(`${API_URL}/reels/*/video?*`, route => route.abort());
  await page.locator('video').evaluate(video => {
    video.src += '&reload';
  });
  await getButton(page, 'Дахин оролдох').waitFor();
  await page.screenshot({path: 'screenshots/reels/video-error.390-light.png'});
});
