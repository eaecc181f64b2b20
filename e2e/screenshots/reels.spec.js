import {API_URL} from '../support/addresses';
import {
  expect,
  getButton,
  getText,
  interceptRequest,
  pressButton,
  selectRadio,
  test,
} from '../support/app';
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
  await selectRadio(page, 'Соёл');
  await captureScreen(page, 'reels/culture');
});

test('loading, offline, empty and the end of the feed', async ({page}) => {
  const pendingRoute = interceptRequest(page, FEED_URL);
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
  await selectRadio(page, 'Соёл');
  await captureScreen(page, 'reels/empty');
  await page.route(FEED_URL, async route => {
    const response = await route.fetch();
    const json = await response.json();
    await route.fulfill({
      response,
      json: {...json, reels: json.reels.slice(0, 1), nextCursor: null},
    });
  });
  await selectRadio(page, 'Зөвлөгөө');
  await captureScreen(page, 'reels/end', () =>
    pressButton(page, 'Дараагийн рийл'),
  );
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
  await captureScreen(page, 'reels/video-paused', async () => {
    await pressButton(page, 'Видео түр зогсоох');
    await getButton(page, 'Видео тоглуулах').waitFor();
  });
  await page.route(`${API_URL}/reels/*/video?*&reload`, route => route.abort());
  await captureScreen(page, 'reels/video-error', async () => {
    await page.locator('video').evaluate(video => {
      video.src += '&reload';
    });
    await getButton(page, 'Дахин оролдох').waitFor();
  });
});
