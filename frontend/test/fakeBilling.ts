import { randomInt } from 'es-toolkit';

import {
  type Billing,
  type BuyResult,
  PRO_PRODUCT_ID,
  type Product,
  type ProductId,
  type StorePurchase,
  TIP_PRODUCT_IDS,
} from '../services/billing';

const PRODUCTS: Product[] = [
  { id: PRO_PRODUCT_ID, displayPrice: '$3.99' },
  { id: TIP_PRODUCT_IDS.small, displayPrice: '$0.99' },
  { id: TIP_PRODUCT_IDS.medium, displayPrice: '$2.99' },
  { id: TIP_PRODUCT_IDS.large, displayPrice: '$9.99' },
];

type FakeBillingOptions = {
  /** The result of every `buy`. */
  buyStatus?: BuyResult['status'];
  createPurchaseToken?: (transactionId: string, productId: ProductId) => string;
};

export type FakeBilling = Billing & {
  /** Completes a payment outside `buy`, as when a parent approves it. */
  completePayment: (productId: ProductId) => StorePurchase;
};

/** An in-memory app store. The dev entry uses it too, so it imports no Jest code. */
export function createFakeBilling({
  buyStatus = 'purchased',
  createPurchaseToken = (transactionId) => transactionId,
}: FakeBillingOptions = {}): FakeBilling {
  const proPurchases: StorePurchase[] = [];
  const unfinishedPurchases = new Set<StorePurchase>();
  const listeners = new Set<(purchase: StorePurchase) => void>();

  function createPurchase(productId: ProductId): StorePurchase {
    const transactionId = `${Date.now()}-${randomInt(Number.MAX_SAFE_INTEGER)}`;
    const purchaseToken = createPurchaseToken(transactionId, productId);
    const purchase: StorePurchase = {
      receipt: { store: 'apple', productId, purchaseToken },
      finishTransaction: async () => {
        unfinishedPurchases.delete(purchase);
      },
    };
    unfinishedPurchases.add(purchase);
    if (productId === PRO_PRODUCT_ID) {
      proPurchases.push(purchase);
    }
    return purchase;
  }

  return {
    products: async () => PRODUCTS,
    buy: async (id) =>
      buyStatus === 'purchased'
        ? { status: buyStatus, purchase: createPurchase(id) }
        : { status: buyStatus },
    restore: async () => [...proPurchases],
    listUnfinishedPurchases: async () => [...unfinishedPurchases],
    subscribe: (listener) => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    completePayment: (productId) => {
      const purchase = createPurchase(productId);
      listeners.forEach((listener) => listener(purchase));
      return purchase;
    },
  };
}
