import { useEffect, useState } from 'react';

import { useServices } from '../context/ServicesContext';
import type { NetworkState } from '../services/network';

/** Whether the device has no network at all. Wi-Fi without internet counts as online. */
export function useIsOffline(): boolean {
  const { network } = useServices();
  const [isOffline, setIsOffline] = useState(false);

  useEffect(() => {
    const handleState = (state: NetworkState): void => setIsOffline(!state.isConnected);
    network.getState().then(handleState);
    return network.subscribe(handleState);
  }, [network]);

  return isOffline;
}
