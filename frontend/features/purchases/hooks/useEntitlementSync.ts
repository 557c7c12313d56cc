import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '../../../context/ServicesContext';
import { useSession, useSessionStore } from '../../account/sessionStore';
import { clearEntitlement } from '../entitlementStore';
import { deliverPurchase, syncEntitlement } from '../purchaseFlow';
import { replacePendingOutcome } from '../storeSheetStore';

export const ENTITLEMENT_QUERY_KEY = ['entitlement'];

/** Reconciles the stored entitlement at launch, on sign-in and on return to the foreground. */
export function useEntitlementSync(): void {
  const services = useServices();
  const session = useSession();

  useQuery({
    queryKey: [...ENTITLEMENT_QUERY_KEY, session?.userId],
    queryFn: session ? () => syncEntitlement(services, session) : skipToken,
    // Components read the persisted store, so the query's own state needs no render.
    notifyOnChangeProps: [],
  });

  useEffect(() => {
    // A purchase that completes while signed out stays unfinished until the next sign-in.
    if (!session) {
      return undefined;
    }
    return services.billing.subscribe(async (purchase) => {
      replacePendingOutcome(await deliverPurchase(services, session, purchase));
    });
  }, [services, session]);

  useEffect(() => {
    return useSessionStore.subscribe((state) => {
      if (!state.session) {
        clearEntitlement();
      }
    });
  }, []);
}
