import { renderAsync, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { Fragment } from 'react';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-network', () => ({
  ...jest.requireActual('expo-network'),
  getNetworkStateAsync: async () => ({ type: 'NONE' }),
  addNetworkStateListener: () => ({ remove: () => {} }),
}));
jest.mock('expo-secure-store', () => ({ getItemAsync: async () => null }));

it('starts the production entry offline, with the Index and a bundled promotion', async () => {
  process.env.EXPO_PUBLIC_API_BASE_URL = 'https://backend.test';
  jest.requireActual('./index');
  const RootComponent = jest.mocked(registerRootComponent).mock.lastCall?.[0] ?? Fragment;

  await renderAsync(<RootComponent />);

  expect(await screen.findByText('Lamball')).toBeOnTheScreen();
  expect(screen.getByText('Enjoying Hatchlore?')).toBeOnTheScreen();
});
