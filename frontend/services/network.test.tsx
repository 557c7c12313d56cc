import * as Network from 'expo-network';
import { AppState } from 'react-native';

import { deviceNetwork } from './network';

jest.mock('expo-network', () => ({
  NetworkStateType: jest.requireActual('expo-network').NetworkStateType,
  getNetworkStateAsync: jest.fn(async () => ({ type: 'WIFI', isInternetReachable: false })),
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const WIFI_STATE = { isConnected: true, isWifi: true };

function emitDisconnection() {
  const listener = jest.mocked(Network.addNetworkStateListener).mock.lastCall?.[0];
  listener?.({ type: Network.NetworkStateType.NONE });
}

function emitReturnToForeground() {
  const listener = jest.mocked(AppState.addEventListener).mock.lastCall?.[1];
  listener?.('active');
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('counts Wi-Fi without internet access as connected', async () => {
  expect(await deviceNetwork.getState()).toEqual(WIFI_STATE);
});

it('reports a disconnection at once', () => {
  const listener = jest.fn();
  deviceNetwork.subscribe(listener);

  emitDisconnection();

  expect(listener).toHaveBeenCalledWith({ isConnected: false, isWifi: false });
});

it('corrects a false disconnection event', async () => {
  const listener = jest.fn();
  deviceNetwork.subscribe(listener);

  emitDisconnection();
  await jest.runAllTimersAsync();

  expect(listener).toHaveBeenLastCalledWith(WIFI_STATE);
});

it('reads the state again on return to the foreground', async () => {
  const listener = jest.fn();
  deviceNetwork.subscribe(listener);

  emitReturnToForeground();
  await jest.runAllTimersAsync();

  expect(listener).toHaveBeenCalledWith(WIFI_STATE);
});
