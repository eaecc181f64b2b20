// A BillingService that buys from the stand-in app's store, so that the server validates for real.
import AsyncStorage from '@react-native-async-storage/async-storage';
import {PRODUCT_IDS} from '../src/domain/plans';
import {ApiError, createApiClient} from '../src/services/api/client';
import {useSessionStore} from '../src/store/sessionStore';
import {STAND_IN_URL} from './addresses';

const UNFINISHED_PURCHASE_KEY = 'fakeUnfinishedPurchase';
const STORE = 'google_play';
const PLANS = [
  {productId: PRODUCT_IDS.year, displayPrice: '79,900 ₮', price: 79900},
  {productId: PRODUCT_IDS.month, displayPrice: '9,900 ₮', price: 9900},
];

const storeClient = createApiClient({
  baseUrl: `${STAND_IN_URL}/store`,
  getToken: () => null,
});
const listeners = new Set();
let pendingOrder = null;

// The learner's address plays the store account, which their phones share.
const getStoreAccount = () => useSessionStore.getState().user.authId;

const convertPurchase = ({purchaseToken}) => ({store: STORE, purchaseToken});

const createPurchase = async order => {
  const purchase = convertPurchase(
    await storeClient.post('/purchases', {
      ...order,
      storeAccount: getStoreAccount(),
    }),
  );
  await AsyncStorage.setItem(UNFINISHED_PURCHASE_KEY, purchase.purchaseToken);
  return purchase;
};

export const fakeBilling = {
  /** The result of `buy`: purchased, pending, cancelled or failed. */
  outcome: 'purchased',

  approvePendingPurchase: async () => {
    const purchase = await createPurchase(pendingOrder);
    listeners.forEach(listener => listener(purchase));
  },

  store: STORE,

  getPlans: async () => PLANS,

  buy: async (productId, accountId) => {
    const status = fakeBilling.outcome;
    if (status === 'failed') {
      throw new ApiError('purchase_failed', 'fakeBilling.outcome is failed');
    }
    if (status === 'purchased') {
      return {status, purchase: await createPurchase({productId, accountId})};
    }
    if (status === 'pending') {
      pendingOrder = {productId, accountId};
    }
    return {status};
  },

  restore: async () => {
    const params = {storeAccount: getStoreAccount()};
    return (await storeClient.get('/purchases', {params})).map(convertPurchase);
  },

  listUnfinishedPurchases: async () => {
    const purchaseToken = await AsyncStorage.getItem(UNFINISHED_PURCHASE_KEY);
    return purchaseToken ? [convertPurchase({purchaseToken})] : [];
  },

  finishPurchase: () => AsyncStorage.removeItem(UNFINISHED_PURCHASE_KEY),

  onChange: listener => {
    listeners.add(listener);
    return {remove: () => listeners.delete(listener)};
  },
};

// For the debugger's console and the browser tests.
globalThis.fakeBilling = fakeBilling;
