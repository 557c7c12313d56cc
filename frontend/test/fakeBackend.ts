import type { BackendClient } from '../api/backendClient';
import { BackendError } from '../api/BackendError';
import type { AccountEntitlement, BackendEvent, ErrorCode } from '../api/backendSchemas';
import type { EventHandlers } from '../api/eventSocket';
import type { Session } from '../features/account/sessionStore';
import { PRO_PRODUCT_ID, type ProductId } from '../services/billing';

export const VALID_CODE = '123456';
export const TEST_SESSION: Session = {
  token: 'token-1',
  userId: 'user-1',
  email: 'player@example.com',
};

export type FakeBackend = BackendClient & {
  pushEvent: (event: BackendEvent) => void;
};

export function createRefusal(code: ErrorCode, retryAfterSeconds?: number): BackendError {
  return new BackendError(code, { code, retryAfterSeconds });
}

/** An in-memory backend with the one account of `TEST_SESSION` and no published pack. */
export function createFakeBackend(overrides?: Partial<BackendClient>): FakeBackend {
  const productIdByPurchaseToken = new Map<string, ProductId>();
  const subscribers = new Set<EventHandlers>();

  async function getEntitlement(): Promise<AccountEntitlement> {
    const productIds = [...productIdByPurchaseToken.values()];
    return {
      pro: productIds.includes(PRO_PRODUCT_ID),
      tipsTotal: productIds.filter((id) => id !== PRO_PRODUCT_ID).length,
      userId: TEST_SESSION.userId,
    };
  }

  return {
    requestCode: async () => {},
    verifyCode: async (_email, code) => {
      if (code !== VALID_CODE) {
        throw createRefusal('invalid_code');
      }
      return TEST_SESSION;
    },
    revokeSession: async () => {},
    deleteAccount: async () => productIdByPurchaseToken.clear(),
    getEntitlement,
    verifyPurchase: (_token, { purchaseToken, productId }) => {
      productIdByPurchaseToken.set(purchaseToken, productId);
      return getEntitlement();
    },
    getLatestPack: async () => undefined,
    subscribeToEvents: (_token, handlers) => {
      subscribers.add(handlers);
      return () => {
        subscribers.delete(handlers);
      };
    },
    pushEvent: (event) => subscribers.forEach(({ onEvent }) => onEvent(event)),
    ...overrides,
  };
}

/** Stands in for a `BackendClient` method whose request gets no reply. */
export async function failWithoutReply(): Promise<never> {
  throw new BackendError('request timed out');
}
