import { debounce } from 'es-toolkit';
import * as Network from 'expo-network';
import { AppState } from 'react-native';

/** Android still reports a lost network as the active one for a moment. */
const RECHECK_DELAY_MS = 2000;

export type NetworkState = {
  /** True on any network, with or without internet access. */
  isConnected: boolean;
  isWifi: boolean;
};

export type NetworkService = {
  getState: () => Promise<NetworkState>;
  /** Returns the function that unsubscribes. */
  subscribe: (listener: (state: NetworkState) => void) => () => void;
};

function convertState({ type }: Network.NetworkState): NetworkState {
  return {
    isConnected: type !== Network.NetworkStateType.NONE,
    isWifi: type === Network.NetworkStateType.WIFI,
  };
}

async function getNetworkState(): Promise<NetworkState> {
  return convertState(await Network.getNetworkStateAsync());
}

/**
 * Android can emit a false disconnection while the app is in the background or resuming, and never
 * correct it (expo/expo#47846). The state is therefore read again after both kinds of event.
 */
function subscribeToNetworkState(listener: (state: NetworkState) => void): () => void {
  const scheduleRecheck = debounce(() => getNetworkState().then(listener), RECHECK_DELAY_MS);
  const networkSubscription = Network.addNetworkStateListener((state) => {
    listener(convertState(state));
    scheduleRecheck();
  });
  const appStateSubscription = AppState.addEventListener('change', scheduleRecheck);

  return () => {
    scheduleRecheck.cancel();
    networkSubscription.remove();
    appStateSubscription.remove();
  };
}

export const deviceNetwork: NetworkService = {
  getState: getNetworkState,
  subscribe: subscribeToNetworkState,
};
