import { hasErrorCode } from '../../api/BackendError';
import { PRO_PRODUCT_ID, type ProductId, type StorePurchase } from '../../services/billing';
import type { Services } from '../../services/services';
import { sendAuthorized, type Session } from '../account/sessionStore';
import {
  applyAccountEntitlement,
  type Entitlement,
  getEntitlement,
  grantLocalPro,
  revokeLocalPro,
} from './entitlementStore';

/** `unconfirmed`: the backend neither recorded nor refused the receipt, so it is resent later. */
type ReceiptOutcome = 'recorded' | 'unconfirmed' | 'refused' | 'otherAccount';

export type PurchaseOutcome =
  | ReceiptOutcome
  | 'cancelled'
  | 'pending'
  | 'failed'
  | 'restored'
  | 'nothingToRestore'
  | 'unreachable';

function isProPurchase({ receipt }: StorePurchase): boolean {
  return receipt.productId === PRO_PRODUCT_ID;
}

function classifyReceiptError(error: unknown): ReceiptOutcome {
  if (hasErrorCode(error, 'invalid_receipt', 'receipt_revoked')) {
    return 'refused';
  }
  return hasErrorCode(error, 'receipt_claimed') ? 'otherAccount' : 'unconfirmed';
}

/** Posts the receipt, and finishes the store transaction only once the backend has recorded it. */
async function recordPurchase(
  { backend, secureStorage }: Services,
  session: Session,
  purchase: StorePurchase,
): Promise<ReceiptOutcome> {
  try {
    const entitlement = await sendAuthorized(secureStorage, session, (token) =>
      backend.verifyPurchase(token, purchase.receipt),
    );
    applyAccountEntitlement(session, entitlement);
  } catch (error) {
    return classifyReceiptError(error);
  }
  // After a failure the store still lists the purchase, and the backend counts a receipt once.
  await purchase.finishTransaction().catch(() => undefined);
  return 'recorded';
}

/** Records a paid purchase. Pro takes effect at once, and only a refusal revokes it. */
export async function deliverPurchase(
  services: Services,
  session: Session,
  purchase: StorePurchase,
): Promise<ReceiptOutcome> {
  if (!isProPurchase(purchase)) {
    return recordPurchase(services, session, purchase);
  }
  grantLocalPro(session);
  const outcome = await recordPurchase(services, session, purchase);
  if (outcome !== 'unconfirmed') {
    revokeLocalPro(session);
  }
  return outcome;
}

export async function buyProduct(
  services: Services,
  session: Session,
  productId: ProductId,
): Promise<PurchaseOutcome> {
  const result = await services.billing.buy(productId, session.userId);
  switch (result.status) {
    case 'purchased':
      return deliverPurchase(services, session, result.purchase);
    case 'alreadyOwned':
      return restorePurchases(services, session);
    default:
      return result.status;
  }
}

/** Fetches the account's entitlement, and resolves to whether the reply was stored. */
async function refreshEntitlement(
  { backend, secureStorage }: Services,
  session: Session,
): Promise<boolean> {
  const entitlementBeforeRequest = getEntitlement(session);
  const reply = await sendAuthorized(secureStorage, session, backend.getEntitlement);
  // A purchase or a pushed event during the request is newer than the reply.
  const isReplyCurrent = getEntitlement(session) === entitlementBeforeRequest;
  if (isReplyCurrent) {
    applyAccountEntitlement(session, reply);
  }
  return isReplyCurrent;
}

/** Restores Pro from the store account, or from the Hatchlore account if another phone bought it. */
export async function restorePurchases(
  services: Services,
  session: Session,
): Promise<PurchaseOutcome> {
  const outcomes: ReceiptOutcome[] = [];
  try {
    for (const purchase of await services.billing.restore()) {
      outcomes.push(await recordPurchase(services, session, purchase));
    }
    await refreshEntitlement(services, session);
  } catch {
    return 'unreachable';
  }
  if (outcomes.includes('unconfirmed')) {
    return 'unreachable';
  }
  if (outcomes.includes('recorded') || getEntitlement(session).pro) {
    return 'restored';
  }
  return outcomes[0] ?? 'nothingToRestore';
}

/** Resolves to whether a Pro purchase may still be unconfirmed. */
async function deliverUnfinishedPurchases(services: Services, session: Session): Promise<boolean> {
  const purchases = await services.billing.listUnfinishedPurchases().catch(() => undefined);
  if (!purchases) {
    return true;
  }
  let isProUnconfirmed = false;
  for (const purchase of purchases) {
    const outcome = await deliverPurchase(services, session, purchase);
    isProUnconfirmed ||= isProPurchase(purchase) && outcome === 'unconfirmed';
  }
  return isProUnconfirmed;
}

/** Retries every unfinished purchase, then fetches the account's entitlement. */
export async function syncEntitlement(services: Services, session: Session): Promise<Entitlement> {
  const isProUnconfirmed = await deliverUnfinishedPurchases(services, session);
  const wasReplyStored = await refreshEntitlement(services, session);
  // The store no longer holds the purchase and the account never got it, so it was refunded.
  if (wasReplyStored && !isProUnconfirmed) {
    revokeLocalPro(session);
  }
  return getEntitlement(session);
}
