import * as Network from 'expo-network';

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

export const deviceNetwork: NetworkService = {
  getState: async () => convertState(await Network.getNetworkStateAsync()),
  subscribe: (listener) => {
    const subscription = Network.addNetworkStateListener((state) => listener(convertState(state)));
    return () => subscription.remove();
  },
};
