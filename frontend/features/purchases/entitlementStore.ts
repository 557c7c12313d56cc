import { isEqual } from 'es-toolkit';
import { z } from 'zod';

import type { AccountEntitlement } from '../../api/backendSchemas';
import { createPersistedStore } from '../../storage/persistedStore';
import { isCurrentSession, type Session, useSession } from '../account/sessionStore';

const entitlementSchema = z.object({
  pro: z.boolean(),
  /** `local` from a store purchase until the backend confirms it. */
  source: z.enum(['local', 'account']),
  tipsTotal: z.int().nonnegative(),
  userId: z.string().optional(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

const GUEST_ENTITLEMENT: Entitlement = { pro: false, source: 'local', tipsTotal: 0 };

/** Keeps Pro working offline. It belongs to the account, so the progress export omits it. */
export const useEntitlementStore = createPersistedStore({
  name: 'entitlement',
  version: 1,
  schema: entitlementSchema,
  initialState: GUEST_ENTITLEMENT,
});

function selectEntitlement(stored: Entitlement, session: Session | undefined): Entitlement {
  return session && stored.userId === session.userId ? stored : GUEST_ENTITLEMENT;
}

export function useEntitlement(): Entitlement {
  return selectEntitlement(useEntitlementStore(), useSession());
}

export function getEntitlement(session: Session): Entitlement {
  return selectEntitlement(useEntitlementStore.getState(), session);
}

function updateEntitlement(session: Session, changes: Partial<Entitlement>): void {
  const entitlement = { ...getEntitlement(session), ...changes, userId: session.userId };
  if (isCurrentSession(session) && !isEqual(entitlement, useEntitlementStore.getState())) {
    useEntitlementStore.setState(entitlement);
  }
}

function hasLocalPro(session: Session): boolean {
  const { pro, source } = getEntitlement(session);
  return pro && source === 'local';
}

export function grantLocalPro(session: Session): void {
  if (!getEntitlement(session).pro) {
    updateEntitlement(session, { pro: true, source: 'local' });
  }
}

export function revokeLocalPro(session: Session): void {
  if (hasLocalPro(session)) {
    updateEntitlement(session, { pro: false, source: 'account' });
  }
}

/** Stores the backend's reply, but keeps a Pro purchase that the backend has yet to receive. */
export function applyAccountEntitlement(
  session: Session,
  { pro, tipsTotal }: AccountEntitlement,
): void {
  if (!pro && hasLocalPro(session)) {
    updateEntitlement(session, { tipsTotal });
  } else {
    updateEntitlement(session, { pro, tipsTotal, source: 'account' });
  }
}

export function clearEntitlement(): void {
  useEntitlementStore.setState(GUEST_ENTITLEMENT, true);
}
