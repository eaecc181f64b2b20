// Drives dev/billing.fake.js and the stand-in store.
import {PRODUCT_IDS} from '../../src/domain/plans';
import {getSubscription} from '../../src/services/api/subscriptions';
import {API_URL, STAND_IN_URL} from './addresses';
import {expect, getButton, pressButton} from './app';
import {createLearner} from './devices';
import {openHub, saveResults} from './games';

export const VALIDATION_URL = `${API_URL}/subscription/purchases`;

export const createLearnerAtGameLimit = async options => {
  const learner = await createLearner(options);
  await saveResults(learner, Array(3).fill({game: 'match'}));
  return learner;
};

/** Opens the app, and the Paywall by way of a fourth game. */
export const openPaywall = async (page, learner) => {
  await openHub(page, learner);
  await pressButton(page, /Хос тааруулах/);
  await expect(getButton(page, 'Худалдан авах')).toBeVisible();
};

export const setBillingOutcome = (page, outcome) =>
  page.evaluate(value => {
    globalThis.fakeBilling.outcome = value;
  }, outcome);

/** Buys in the store alone, as on another phone, and returns the purchase. */
export const createStorePurchase = async (page, {email, user}) => {
  const response = await page.request.post(`${STAND_IN_URL}/store/purchases`, {
    data: {
      productId: PRODUCT_IDS.month,
      accountId: user.id,
      storeAccount: email,
    },
  });
  const {purchaseToken} = await response.json();
  return {store: 'google_play', purchaseToken};
};

/** Changes a purchase in the store, and waits until the worker has stored the status `state`. */
export const changePurchaseState = async (
  page,
  {apiClient},
  {purchaseToken},
  state,
) => {
  await page.request.patch(`${STAND_IN_URL}/store/purchases/${purchaseToken}`, {
    data: {state},
  });
  await apiClient.post('/dev/subscription-refresh');
  await expect
    .poll(async () => (await getSubscription(apiClient)).subscription.status)
    .toBe(state);
};
