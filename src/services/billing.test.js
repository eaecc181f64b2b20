import {Platform} from 'react-native';
import StoreBilling from '../../modules/store-billing';
import {PRODUCT_IDS} from '../domain/plans';
import {billing} from './billing';

jest.mock('../../modules/store-billing', () => ({
  addListener: jest.fn(),
  finishPurchase: jest.fn(),
  getProducts: jest.fn(),
  listUnfinishedPurchases: jest.fn(),
  purchaseProduct: jest.fn(),
  restorePurchases: jest.fn(),
}));

const PURCHASE = {
  store: {android: 'google_play', ios: 'app_store'}[Platform.OS],
  purchaseToken: '2000000001',
};
const MONTHLY_PLAN = {
  productId: PRODUCT_IDS.month,
  displayPrice: '$2.99',
  price: 2.99,
};
const YEARLY_PLAN = {
  productId: PRODUCT_IDS.year,
  displayPrice: '$22.99',
  price: 22.99,
};

test("lists the yearly plan first, with the store's prices", async () => {
  StoreBilling.getProducts.mockResolvedValue([MONTHLY_PLAN, YEARLY_PLAN]);
  expect(await billing.getPlans()).toEqual([YEARLY_PLAN, MONTHLY_PLAN]);
});

test('omits a plan that the store does not list', async () => {
  StoreBilling.getProducts.mockResolvedValue([MONTHLY_PLAN]);
  expect(await billing.getPlans()).toEqual([MONTHLY_PLAN]);
});

test('rejects when the store lists no plan', async () => {
  StoreBilling.getProducts.mockResolvedValue([]);
  await expect(billing.getPlans()).rejects.toMatchObject({
    code: 'billing_unavailable',
  });
});

test('a purchased result has its purchase', async () => {
  StoreBilling.purchaseProduct.mockResolvedValue({
    status: 'purchased',
    purchaseToken: PURCHASE.purchaseToken,
  });
  expect(await billing.buy(PRODUCT_IDS.year, 'user-id')).toEqual({
    status: 'purchased',
    purchase: PURCHASE,
  });
});

test('passes the account id to the store', async () => {
  StoreBilling.purchaseProduct.mockResolvedValue({status: 'pending'});
  await billing.buy(PRODUCT_IDS.year, 'user-id');
  expect(StoreBilling.purchaseProduct).toHaveBeenCalledWith(
    PRODUCT_IDS.year,
    'user-id',
  );
});

test.each(['cancelled', 'pending'])(
  'a %s result has no purchase',
  async status => {
    StoreBilling.purchaseProduct.mockResolvedValue({status});
    expect(await billing.buy(PRODUCT_IDS.year, 'user-id')).toEqual({status});
  },
);

test.each([
  ['ERR_ALREADY_OWNED', 'purchase_already_owned'],
  ['ERR_BILLING_UNAVAILABLE', 'billing_unavailable'],
  ['ERR_NETWORK', 'offline'],
  ['ERR_UNEXPECTED', 'purchase_failed'],
])('converts the native error %s to %s', async (code, expectedCode) => {
  StoreBilling.purchaseProduct.mockRejectedValue({code});
  await expect(billing.buy(PRODUCT_IDS.year, 'user-id')).rejects.toMatchObject({
    code: expectedCode,
  });
});

test("restores the store account's purchases", async () => {
  StoreBilling.restorePurchases.mockResolvedValue([PURCHASE.purchaseToken]);
  expect(await billing.restore()).toEqual([PURCHASE]);
});

test('lists unfinished purchases', async () => {
  StoreBilling.listUnfinishedPurchases.mockResolvedValue([
    PURCHASE.purchaseToken,
  ]);
  expect(await billing.listUnfinishedPurchases()).toEqual([PURCHASE]);
});

test('finishes a purchase on the device for the App Store only', async () => {
  await billing.finishPurchase(PURCHASE);
  const expectedCalls = {android: [], ios: [[PURCHASE.purchaseToken]]};
  expect(StoreBilling.finishPurchase.mock.calls).toEqual(
    expectedCalls[Platform.OS],
  );
});

test('passes a native change event to the listener as a purchase', () => {
  const listener = jest.fn();
  billing.onChange(listener);
  const {onPurchaseChange} = Object.fromEntries(
    StoreBilling.addListener.mock.calls,
  );
  onPurchaseChange({purchaseToken: PURCHASE.purchaseToken});
  expect(listener).toHaveBeenCalledWith(PURCHASE);
});
