import { useIsFocused } from '@react-navigation/native';
import { type QueryKey, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '../../../context/ServicesContext';
import { useIsOffline } from '../../../hooks/useIsOffline';
import type { Server } from '../server';
import { formatOrigin } from '../serverAddress';
import {
  type ConsoleFailure,
  fetchServerStatus,
  getConsoleFailure,
  isPasswordFailure,
  type ServerStatus,
} from '../serverConnection';

const REFRESH_INTERVAL_MS = 15_000;

export type ServerStatusResult = {
  /** The latest successful reply, which a failed refresh keeps. */
  status: ServerStatus | undefined;
  /** When `status` arrived, in epoch milliseconds. */
  updatedAt: number;
  failure: ConsoleFailure | undefined;
  isOffline: boolean;
  /** True during `refreshStatus` only, not during an automatic refresh. */
  isRefreshing: boolean;
  refreshStatus: () => Promise<void>;
};

export function getServerQueryKey(serverId: string): QueryKey {
  return ['game-server', serverId];
}

/** Polls a server while the screen is focused. react-query pauses it while the app is inactive. */
export function useServerStatus(server: Server): ServerStatusResult {
  const { secureStorage } = useServices();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const query = useQuery({
    queryKey: [...getServerQueryKey(server.id), formatOrigin(server)],
    queryFn: () => fetchServerStatus(secureStorage, server),
    enabled: ({ state: { error } }) => {
      const needsPassword = error !== null && isPasswordFailure(getConsoleFailure(error));
      return isFocused && !isOffline && !needsPassword;
    },
    refetchInterval: REFRESH_INTERVAL_MS,
    gcTime: 0,
  });

  // A query without data clears its error on every poll, which would hide the explanation.
  const [settledError, setSettledError] = useState(query.error);
  const isRefetching = query.isFetching && query.isFetched;
  if (!isRefetching && query.error !== settledError) {
    setSettledError(query.error);
  }

  async function refreshStatus(): Promise<void> {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  return {
    status: query.data,
    updatedAt: query.dataUpdatedAt,
    failure: settledError ? getConsoleFailure(settledError) : undefined,
    isOffline,
    isRefreshing,
    refreshStatus,
  };
}
