import type { Receipt } from '../api/backendSchemas';

export type ProductId = Receipt['productId'];

export const PRO_PRODUCT_ID = 'hatchlore.pro' satisfies ProductId;
export const TIP_PRODUCT_IDS = {
  small: 'hatchlore.tip.small',
  medium: 'hatchlore.tip.medium',
  large: 'hatchlore.tip.large',
} as const satisfies Record<string, ProductId>;
export const PRODUCT_IDS: ProductId[] = [PRO_PRODUCT_ID, ...Object.values(TIP_PRODUCT_IDS)];

export type Product = {
  id: ProductId;
  /** Formatted by the store, in the user's currency. */
  displayPrice: string;
};

/** A purchase that the user has paid for. */
export type StorePurchase = {
  receipt: Receipt;
  /** Tells the store that the purchase was delivered. Until then it counts as unfinished. */
  finishTransaction: () => Promise<void>;
};

export type BuyResult =
  | { status: 'purchased'; purchase: StorePurchase }
  | { status: 'cancelled' | 'pending' | 'alreadyOwned' | 'unreachable' | 'failed' };

export type Billing = {
  /** Omits the products that the store does not offer. */
  products: () => Promise<Product[]>;
  /** Never rejects. The store signs `userId` into the receipt. */
  buy: (id: ProductId, userId: string) => Promise<BuyResult>;
  /** May ask for the store's password, so call it only on a tap. */
  restore: () => Promise<StorePurchase[]>;
  listUnfinishedPurchases: () => Promise<StorePurchase[]>;
  /**
   * Reports purchases that complete outside `buy`, such as an approved pending payment. Returns
   * the function that unsubscribes.
   */
  subscribe: (listener: (purchase: StorePurchase) => void) => () => void;
};
