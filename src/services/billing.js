import {Platform} from 'react-native';
import StoreBilling from '../../modules/store-billing';
import {findPlan, PRODUCT_IDS} from '../domain/plans';
import {ApiError, OFFLINE_ERROR_CODE} from './api/client';

const STORE = Platform.select({android: 'google_play', ios: 'app_store'});

const ERROR_CODES = {
  ERR_ALREADY_OWNED: 'purchase_already_owned',
  ERR_BILLING_UNAVAILABLE: 'billing_unavailable',
  ERR_NETWORK: OFFLINE_ERROR_CODE,
};

const throwApiError = ({code, message}) => {
  throw new ApiError(ERROR_CODES[code] ?? 'purchase_failed', message);
};

const createPurchase = purchaseToken => ({store: STORE, purchaseToken});

/** The BillingService. A purchase is `{store, purchaseToken}`. */
export const billing = {
  store: STORE,

  /** Resolves to at least one `{productId, displayPrice, price}`, in the store's currency. */
  getPlans: async () => {
    const productIds = Object.values(PRODUCT_IDS);
    const plans =
      await StoreBilling.getProducts(productIds).catch(throwApiError);
    if (plans.length === 0) {
      throw new ApiError(
        'billing_unavailable',
        `the store lists none of ${productIds.join(', ')}`,
      );
    }
    return productIds.flatMap(productId => findPlan(plans, productId) ?? []);
  },

  /**
   * Resolves to `{status}`: cancelled, pending, or purchased with its `purchase`. The store records
   * `accountId`, by which the server binds the purchase.
   */
  buy: async (productId, accountId) => {
    const {status, purchaseToken} = await StoreBilling.purchaseProduct(
      productId,
      accountId,
    ).catch(throwApiError);
    return status === 'purchased'
      ? {status, purchase: createPurchase(purchaseToken)}
      : {status};
  },

  /** Lists the store account's current purchases. iOS asks the user to authenticate. */
  restore: async () => {
    const tokens = await StoreBilling.restorePurchases().catch(throwApiError);
    return tokens.map(createPurchase);
  },

  listUnfinishedPurchases: async () => {
    const tokens =
      await StoreBilling.listUnfinishedPurchases().catch(throwApiError);
    return tokens.map(createPurchase);
  },

  finishPurchase: async ({store, purchaseToken}) => {
    // A Google Play purchase is finished by the server's acknowledgement.
    if (store === 'app_store') {
      await StoreBilling.finishPurchase(purchaseToken);
    }
  },

  /** Calls `listener(purchase)` for a change outside `buy`, such as an approved pending payment. */
  onChange: listener =>
    StoreBilling.addListener('onPurchaseChange', ({purchaseToken}) =>
      listener(createPurchase(purchaseToken)),
    ),
};
