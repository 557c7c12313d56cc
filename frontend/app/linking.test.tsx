import { findFocusedRoute, getStateFromPath } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { renderApp } from '../test/renderApp';
import { linking } from './linking';

it.each([
  ['creatures/Anubis', 'CreatureDetail', { creatureId: 'Anubis' }],
  ['breeding?mode=chain&creatureId=Anubis', 'Breeding', { mode: 'chain', creatureId: 'Anubis' }],
  ['map?itemId=Coal', 'Map', { itemId: 'Coal' }],
  ['items/Wood', 'ItemDetail', { itemId: 'Wood' }],
  ['servers/server-1', 'ServerConsole', { serverId: 'server-1' }],
])('resolves %s to the %s route', (path, name, params) => {
  const state = getStateFromPath(path, linking.config);

  expect(state && findFocusedRoute(state)).toMatchObject({ name, params });
});

it('puts the root of the tab under a linked detail screen', () => {
  const state = getStateFromPath('creatures/Anubis', linking.config);

  expect(state?.routes).toMatchObject([
    { name: 'IndexTab', state: { routes: [{ name: 'Index' }, { name: 'CreatureDetail' }] } },
  ]);
});

it('opens a link that arrives while the app runs', async () => {
  await renderApp('settings');
  const handleLink = jest.mocked(Linking.addEventListener).mock.lastCall?.[1];

  await act(async () => handleLink?.({ url: 'hatchlore://creatures/Anubis' }));

  expect(await screen.findByRole('heading', { name: 'Anubis' })).toBeOnTheScreen();
});

it.each(['no/such/screen', '%E0%A4%A'])('opens the Index for the unknown link %s', async (path) => {
  await renderApp(path);

  expect(await screen.findByText('Lamball')).toBeOnTheScreen();
});

it('explains a link to a record that the pack lacks', async () => {
  await renderApp('creatures/NoSuchCreature');

  expect(screen.getByText('Nothing here')).toBeOnTheScreen();
});
