// Drives the Reels screen and the editor's site.
import path from 'node:path';
import {API_URL} from './addresses';
import {expect, getButton, getLabel, openApp, pressButton, signIn} from './app';
import {createLearner, createUniqueName} from './devices';

const VIDEO_PATH = path.resolve(__dirname, '../fixtures/reel.mp4');

export const openReels = async (page, learnerOptions) => {
  await openApp(page, await createLearner(learnerOptions));
  await pressButton(page, 'Рийл');
};

/** Only the visible reel is exposed to assistive technology. */
export const getActiveReel = page => page.getByRole('article');

export const getLikeButton = page =>
  page.getByRole('checkbox', {name: /^Таалагдлаа/});

/** Moves from the first reel of a free user's day to the fifth. */
export const viewFreeReels = async page => {
  for (const remainingCount of [4, 3, 2, 1]) {
    await expect(getActiveReel(page)).toContainText(
      `Өнөөдөр ${remainingCount} эрх үлдлээ`,
    );
    await pressButton(page, 'Дараагийн рийл');
  }
  await expect(getActiveReel(page)).toContainText('Өнөөдөр эрх үлдсэнгүй');
};

export const openLink = (page, name) =>
  page.getByRole('link', {name, exact: true}).click();

export const signInAsEditor = async page => {
  const email = `${createUniqueName()}@example.com`;
  await page.request.post(`${API_URL}/dev/editor`, {data: {email}});
  await page.goto(`${API_URL}/admin`);
  await signIn(page, email);
  await pressButton(page, 'Нэвтрэх');
  await expect(getButton(page, 'Гарах')).toBeVisible();
};

/** Fills the form of a Chinese video reel that is published when it is saved. */
export const fillVideoReel = async (page, {title, body}) => {
  await openLink(page, 'Шинэ рийл');
  await page.waitForURL('**/reels/new');
  await getLabel(page, 'Гарчиг').fill(title);
  await getLabel(page, 'Агуулга').fill(body);
  await getLabel(page, 'Видео').setInputFiles(VIDEO_PATH);
  await getLabel(page, 'Нийтлэх').check();
};
