import { withTimeout } from 'es-toolkit';
import * as Iap from 'expo-iap';
import { Platform } from 'react-native';
import { z } from 'zod';

import { REQUEST_TIMEOUT_MS } from '../config/limits';
import {
  type Billing,
  type BuyResult,
  PRO_PRODUCT_ID,
  type Product,
  PRODUCT_IDS,
  type ProductId,
  type StorePurchase,
} from './billing';

/** The error listener passes plain objects, so `instanceof` would not recognise them. */
const storeErrorSchema = z.object({ code: z.string() });

/** Connecting again is harmless, and recovers from a disconnected Play service. */
async function connectToStore(): Promise<void> {
  if (!(await withTimeout(() => Iap.initConnection(), REQUEST_TIMEOUT_MS))) {
    throw new Error('initConnection returned false');
  }
}

/** Returns undefined for a purchase that is unpaid or is not one of `PRODUCT_IDS`. */
function convertPurchase(purchase: Iap.Purchase): StorePurchase | undefined {
  const { store, purchaseState, purchaseToken } = purchase;
  const productId = PRODUCT_IDS.find((id) => id === purchase.productId);
  const isSupportedStore = store === 'apple' || store === 'google';
  if (purchaseState !== 'purchased' || !isSupportedStore || !productId || !purchaseToken) {
    return undefined;
  }
  return {
    receipt: { store, productId, purchaseToken },
    finishTransaction: () =>
      Iap.finishTransaction({ purchase, isConsumable: productId !== PRO_PRODUCT_ID }),
  };
}

function convertPurchases(purchases: readonly Iap.Purchase[]): StorePurchase[] {
  return purchases.map(convertPurchase).filter((purchase) => purchase !== undefined);
}

function convertStoreError(error: unknown): BuyResult {
  switch (storeErrorSchema.safeParse(error).data?.code) {
    case Iap.ErrorCode.UserCancelled:
      return { status: 'cancelled' };
    case Iap.ErrorCode.DeferredPayment:
    case Iap.ErrorCode.Pending:
      return { status: 'pending' };
    case Iap.ErrorCode.AlreadyOwned:
      return { status: 'alreadyOwned' };
    case Iap.ErrorCode.NetworkError:
    case Iap.ErrorCode.ServiceDisconnected:
      return { status: 'unreachable' };
    default:
      return { status: 'failed' };
  }
}

function isOffered(product: Iap.Product | Iap.ProductSubscription): boolean {
  const status = product.platform === 'android' ? product.productStatusAndroid : undefined;
  return status !== 'not-found' && status !== 'no-offers-available';
}

async function fetchProducts(): Promise<Product[]> {
  await connectToStore();
  const products = (await Iap.fetchProducts({ skus: PRODUCT_IDS, type: 'in-app' })) ?? [];
  return PRODUCT_IDS.flatMap((id) => {
    const product = products.find((candidate) => candidate.id === id && isOffered(candidate));
    return product ? [{ id, displayPrice: product.displayPrice }] : [];
  });
}

/** The store can report one outcome through both a listener and the request. The first one wins. */
async function requestPurchase(sku: ProductId, userId: string): Promise<Iap.Purchase> {
  const subscriptions: { remove: () => void }[] = [];
  try {
    return await new Promise((resolve, reject) => {
      function handlePurchase(purchase: Iap.Purchase | null | undefined): void {
        if (purchase?.productId === sku) {
          resolve(purchase);
        }
      }
      subscriptions.push(
        Iap.purchaseUpdatedListener(handlePurchase),
        Iap.purchaseErrorListener(reject),
      );
      const request = {
        apple: { sku, appAccountToken: userId },
        google: { skus: [sku], obfuscatedAccountId: userId },
      };
      // iOS emits a transaction only once, so buying Pro again yields only the returned value.
      Iap.requestPurchase({ type: 'in-app', request })
        .then((result) => [result].flat().forEach(handlePurchase))
        .catch(reject);
    });
  } finally {
    subscriptions.forEach((subscription) => subscription.remove());
  }
}

function isUnfinishedOnAndroid(purchase: Iap.Purchase): boolean {
  // Play lists a tip until it is consumed, even if the backend has acknowledged it.
  const isAcknowledged = 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid;
  return purchase.productId !== PRO_PRODUCT_ID || !isAcknowledged;
}

async function listUnfinishedPurchases(): Promise<StorePurchase[]> {
  await connectToStore();
  if (Platform.OS === 'ios') {
    return convertPurchases(await Iap.getPendingTransactionsIOS());
  }
  const purchases = await Iap.getAvailablePurchases();
  return convertPurchases(purchases.filter(isUnfinishedOnAndroid));
}

/** Wraps StoreKit 2 and Play Billing. */
export function createDeviceBilling(): Billing {
  let requestedProductId: ProductId | undefined;

  return {
    products: () => withTimeout(fetchProducts, REQUEST_TIMEOUT_MS),

    buy: async (id, userId) => {
      try {
        await connectToStore();
        requestedProductId = id;
        const purchase = convertPurchase(await requestPurchase(id, userId));
        return purchase ? { status: 'purchased', purchase } : { status: 'pending' };
      } catch (error) {
        return convertStoreError(error);
      } finally {
        requestedProductId = undefined;
      }
    },

    restore: async () => {
      await connectToStore();
      // It rejects if the user dismisses Apple's password prompt. StoreKit still lists the
      // purchases that it had synced before.
      await Iap.restorePurchases().catch(() => undefined);
      return convertPurchases(await Iap.getAvailablePurchases());
    },

    listUnfinishedPurchases,

    subscribe: (listener) => {
      const subscription = Iap.purchaseUpdatedListener((storePurchase) => {
        const purchase = convertPurchase(storePurchase);
        if (purchase && storePurchase.productId !== requestedProductId) {
          listener(purchase);
        }
      });
      return () => subscription.remove();
    },
  };
}
