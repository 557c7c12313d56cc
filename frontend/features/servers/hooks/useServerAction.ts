import { useMutation, useQueryClient } from '@tanstack/react-query';
import { delay } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import type { GameServerClient } from '../../../api/gameServerClient';
import { showToast } from '../../../components/overlay/overlayStore';
import { useServices } from '../../../context/ServicesContext';
import type { Server } from '../server';
import { createAuthorizedClient, getConsoleFailure } from '../serverConnection';
import { getServerQueryKey } from './useServerStatus';

/** A server on the LAN can answer between the two taps of a double tap. */
const MIN_PENDING_DURATION_MS = 500;

type ActionName = 'broadcast' | 'kick' | 'ban' | 'unban' | 'save' | 'shutdown';

/** These block while the world is written, and continue after the request times out. */
const LONG_RUNNING_ACTIONS: readonly ActionName[] = ['save', 'shutdown'];

type ActionRequest = {
  sendRequest: (client: GameServerClient) => Promise<void>;
  successMessage: string;
  /** Not called if the component has unmounted by then. */
  onSuccess?: () => void;
};

type ServerAction = { runAction: (request: ActionRequest) => void; isPending: boolean };

/** Sends one request at a time, reports the outcome in a toast and refreshes the console. */
export function useServerAction(server: Server, actionName: ActionName): ServerAction {
  const { t } = useTranslation();
  const { secureStorage } = useServices();
  const queryClient = useQueryClient();
  const queryKey = getServerQueryKey(server.id);
  const mutationKey = [...queryKey, actionName];

  function getErrorMessage(error: Error): string {
    const failure = getConsoleFailure(error);
    return failure === 'unreachable' && LONG_RUNNING_ACTIONS.includes(actionName)
      ? t('servers.failures.mayComplete')
      : t(`servers.failures.${failure}.title`);
  }

  const { mutate, isPending } = useMutation({
    mutationKey,
    mutationFn: async ({ sendRequest }: ActionRequest) => {
      const minimumDelay = delay(MIN_PENDING_DURATION_MS);
      try {
        await sendRequest(await createAuthorizedClient(secureStorage, server));
      } finally {
        await minimumDelay;
      }
    },
    onSuccess: (_result, { successMessage }) => showToast({ message: successMessage }),
    onError: (error) => showToast({ tone: 'danger', message: getErrorMessage(error) }),
    onSettled: () => {
      queryClient.invalidateQueries({ queryKey });
    },
  });

  function runAction(request: ActionRequest): void {
    // `isPending` changes only on the next render, which a second tap can precede.
    if (queryClient.isMutating({ mutationKey }) === 0) {
      mutate(request, { onSuccess: () => request.onSuccess?.() });
    }
  }

  return { runAction, isPending };
}
