import {
  getSubscription,
  validatePurchase,
} from '../src/services/api/subscriptions';
import {API_URL} from './support/addresses';
import {
  expect,
  getButton,
  getText,
  openApp,
  pressButton,
  test,
} from './support/app';
import {
  changePurchaseState,
  createLearnerAtGameLimit,
  createStorePurchase,
  openPaywall,
  setBillingOutcome,
  VALIDATION_URL,
} from './support/billing';
import {openGame, openHub} from './support/games';
import {getLikeButton, viewFreeReels} from './support/reels';

const buyWithoutValidation = async page => {
  await page.route(VALIDATION_URL, route => route.abort());
  await pressButton(page, 'Худалдан авах');
  await expect(getText(page, /^Сүлжээ байхгүй/)).toBeVisible();
};

test('a purchase unlocks a fourth game, a sixth reel and Explain', async ({
  page,
}) => {
  await openApp(
    page,
    await createLearnerAtGameLimit({settings: {targets: ['en']}}),
  );
  await pressButton(page, 'Рийл');
  await viewFreeReels(page);
  const refusedView = page.waitForResponse(
    response => response.url().endsWith('/view') && !response.ok(),
  );
  await pressButton(page, 'Дараагийн рийл');
  await expect(getText(page, 'AI тайлбар')).toBeVisible();

  const sixthView = page.waitForResponse((await refusedView).url());
  await pressButton(page, 'Худалдан авах');
  expect((await sixthView).status()).toBe(200);
  await expect(getLikeButton(page)).toBeVisible();
  await pressButton(page, 'Буцах');

  await pressButton(page, /Тоглоом$/);
  await openGame(page, 'Хос тааруулах');
  await pressButton(page, 'Хаах');
  await pressButton(page, 'Буцах');

  await pressButton(page, 'Давтаж эхлэх');
  await pressButton(page, 'Хариуг харах');
  await pressButton(page, 'Тайлбар авах');
  await expect(page.getByRole('dialog').getByRole('heading')).toHaveText([
    /^Тайлбар: /,
    'Хэрэглээ',
    'Цээжлэх арга',
    'Андуурч болох үгс',
    'Нэмэлт жишээ',
  ]);
});

test('a cancelled, a failed and a pending purchase leave the learner free until approval', async ({
  page,
}) => {
  const learner = await createLearnerAtGameLimit();
  await openPaywall(page, learner);

  await setBillingOutcome(page, 'cancelled');
  await pressButton(page, 'Худалдан авах');
  await expect(getText(page, /^Худалдан авалтыг цуцаллаа/)).toBeVisible();

  await setBillingOutcome(page, 'failed');
  await pressButton(page, 'Худалдан авах');
  await expect(getText(page, /^Худалдан авалт амжилтгүй/)).toBeVisible();

  await setBillingOutcome(page, 'pending');
  await pressButton(page, 'Дахин оролдох');
  await expect(getText(page, /^Төлбөр хүлээгдэж байна/)).toBeVisible();
  expect(
    (await getSubscription(learner.apiClient)).user.premiumUntil,
  ).toBeNull();

  await page.evaluate(() => globalThis.fakeBilling.approvePendingPurchase());
  await expect(getText(page, 'Премиум эрх идэвхтэй')).toBeVisible();
});

test('a second device restores a purchase that the first did not report', async ({
  page,
  secondPage,
}) => {
  const learner = await createLearnerAtGameLimit();
  await openPaywall(page, learner);
  await buyWithoutValidation(page);

  await openPaywall(secondPage, learner);
  await pressButton(secondPage, 'Худалдан авалт сэргээх');
  await expect(getText(secondPage, 'Премиум эрх тань нээгдлээ')).toBeVisible();
  await openGame(secondPage, 'Хос тааруулах');
});

test('a purchase whose validation was cut off completes at the next start', async ({
  page,
}) => {
  await openPaywall(page, await createLearnerAtGameLimit());
  await buyWithoutValidation(page);

  await page.unroute(VALIDATION_URL);
  const validation = page.waitForResponse(VALIDATION_URL);
  await page.reload();
  expect((await (await validation).json()).subscription.status).toBe('active');
});

test('the game limit returns when the subscription expires', async ({page}) => {
  const learner = await createLearnerAtGameLimit();
  const purchase = await createStorePurchase(page, learner);
  await validatePurchase(learner.apiClient, purchase);
  await openHub(page, learner);
  await openGame(page, 'Хос тааруулах');

  await changePurchaseState(page, learner, purchase, 'expired');
  await page.reload();
  await pressButton(page, /Тоглоом$/);
  await expect(getText(page, 'Эрх дууссан')).toBeVisible();
  await pressButton(page, /Хос тааруулах/);
  await expect(getText(page, /^Премиум эрх тань .* дууссан/)).toBeVisible();
});

test('without a language model, explanations are neither sold nor shown', async ({
  page,
}) => {
  await page.route(`${API_URL}/ai/status`, route =>
    route.fulfill({json: {isAvailable: false}}),
  );
  await openPaywall(page, await createLearnerAtGameLimit());
  await expect(getText(page, 'AI тайлбар')).toBeHidden();

  await pressButton(page, 'Худалдан авах');
  await expect(getText(page, 'Тоть Премиум')).toBeHidden();
  await pressButton(page, 'Буцах');
  await pressButton(page, 'Давтаж эхлэх');
  await pressButton(page, 'Хариуг харах');
  await expect(getButton(page, 'Дуудлага сонсох')).toBeVisible();
  await expect(getButton(page, 'Тайлбар авах')).toBeHidden();
});
