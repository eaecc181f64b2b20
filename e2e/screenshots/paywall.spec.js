import {validatePurchase} from '../../src/services/api/subscriptions';
import {API_URL} from '../support/addresses';
import {expect, interceptRequest, pressButton, test} from '../support/app';
import {
  changePurchaseState,
  createLearnerAtGameLimit,
  createStorePurchase,
  openPaywall,
  setBillingOutcome,
  VALIDATION_URL,
} from '../support/billing';
import {openHub} from '../support/games';
import {captureWithText} from '../support/screenshots';

test('offer', async ({page}) => {
  await openPaywall(page, await createLearnerAtGameLimit());
  await captureWithText(page, 'paywall/offer', 'AI тайлбар');
  await pressButton(page, 'Худалдан авалт сэргээх');
  await captureWithText(page, 'paywall/nothing-to-restore', /олдсонгүй/);
  for (const [outcome, expectedText] of [
    ['cancelled', /цуцаллаа/],
    ['pending', /хүлээгдэж/],
    ['failed', /амжилтгүй/],
  ]) {
    await setBillingOutcome(page, outcome);
    await pressButton(page, 'Худалдан авах');
    await captureWithText(page, `paywall/${outcome}`, expectedText);
  }
  await setBillingOutcome(page, 'purchased');
  await page.route(VALIDATION_URL, route => route.abort());
  await pressButton(page, 'Дахин оролдох');
  await captureWithText(page, 'paywall/unconfirmed', /^Сүлжээ байхгүй/);
  await page.unroute(VALIDATION_URL);
  await pressButton(page, 'Дахин оролдох');
  await captureWithText(page, 'paywall/activated', 'Премиум эрх тань нээгдлээ');
});

test('loading and offline', async ({page}) => {
  const pendingRoute = interceptRequest(page, `${API_URL}/subscription`);
  await openHub(page, await createLearnerAtGameLimit());
  await pressButton(page, /Хос тааруулах/);
  await captureWithText(page, 'paywall/loading', 'Тоть Премиум');
  await (await pendingRoute).abort();
  await captureWithText(page, 'paywall/offline', 'Сүлжээ байхгүй');
  await page.getByRole('link', {name: 'Нууцлал'}).click();
  await expect(page.getByRole('heading', {name: 'Нууцлал'})).toBeVisible();
});

for (const [state, expectedText] of [
  ['active', 'Автоматаар сунгана'],
  ['cancelled', 'Сунгалтыг цуцалсан'],
  ['grace', 'Төлбөр хоцорсон'],
  ['expired', /^Премиум эрх тань .* дууссан/],
]) {
  test(`${state} subscription`, async ({page}) => {
    const learner = await createLearnerAtGameLimit();
    await openHub(page, learner);
    const purchase = await createStorePurchase(page, learner);
    await validatePurchase(learner.apiClient, purchase);
    await changePurchaseState(page, learner, purchase, state);
    await pressButton(page, /Хос тааруулах/);
    await captureWithText(page, `paywall/subscription-${state}`, expectedText);
  });
}
