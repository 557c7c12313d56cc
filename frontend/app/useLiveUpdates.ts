import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../context/ServicesContext';
import { useSession } from '../features/account/sessionStore';
import { offerRelease } from '../features/data-update/packUpdateStore';
import { showReleaseToast } from '../features/data-update/releaseToast';
import { applyAccountEntitlement } from '../features/purchases/entitlementStore';
import { ENTITLEMENT_QUERY_KEY } from '../features/purchases/hooks/useEntitlementSync';
import { useIsOffline } from '../hooks/useIsOffline';

/** Applies the backend's pushed events while a signed-in app is online and in the foreground. */
export function useLiveUpdates(): void {
  const { t } = useTranslation();
  const { backend, packStorage } = useServices();
  const queryClient = useQueryClient();
  const session = useSession();
  const isOffline = useIsOffline();
  const isFocused = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

  useEffect(() => {
    if (!session || isOffline || !isFocused) {
      return undefined;
    }

    // A sync retries unfinished purchases, and signs out if the session is no longer valid.
    function startSync(): void {
      queryClient.invalidateQueries({ queryKey: ENTITLEMENT_QUERY_KEY }, { cancelRefetch: false });
    }

    return backend.subscribeToEvents(session.token, {
      onOpen: startSync,
      onUnauthorized: startSync,
      onEvent: (event) => {
        if (event.type === 'entitlement') {
          applyAccountEntitlement(session, event.entitlement);
        } else if (offerRelease(event.dataPack)) {
          showReleaseToast(t, packStorage, event.dataPack);
        }
      },
    });
  }, [backend, packStorage, queryClient, session, isOffline, isFocused, t]);
}
