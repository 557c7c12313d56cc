import { screen } from '@testing-library/react-native';

import { createFakeSecureStorage } from '../../../test/fakeServices';
import { renderApp } from '../../../test/renderApp';
import { saveServer, useServersStore } from '../serversStore';

async function renderEditForm() {
  const secureStorage = createFakeSecureStorage();
  const endpoint = { host: 'nas', port: 8212, useTls: false };
  await saveServer(secureStorage, 'home', { name: 'Home', endpoint, password: 'secret' });
  const { user } = await renderApp('servers', { secureStorage });
  await user.press(screen.getByRole('button', { name: 'Edit: Home' }));
  return user;
}

it('explains how to enable the REST API while there is no server', async () => {
  await renderApp('servers');

  expect(screen.getByText('RESTAPIEnabled=True')).toBeOnTheScreen();
});

it('lists a new server with the default port', async () => {
  const { user } = await renderApp('servers');
  await user.press(screen.getByRole('button', { name: 'Add server' }));

  await user.paste(screen.getByLabelText('Host'), 'nas');
  await user.paste(screen.getByLabelText('Admin password'), 'secret');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('nas:8212')).toBeOnTheScreen();
});

it('distributes a pasted URL over the address fields', async () => {
  const { user } = await renderApp('server-form');

  await user.paste(screen.getByLabelText('Host'), ' https://pal.example.com:8443/v1/api ');

  expect(screen.getByLabelText('Host')).toHaveDisplayValue('pal.example.com');
  expect(screen.getByLabelText('Port')).toHaveDisplayValue('8443');
  expect(screen.getByRole('checkbox', { name: 'Use TLS (HTTPS)' })).toBeChecked();
});

it('warns about a public host without TLS', async () => {
  const { user } = await renderApp('server-form');

  await user.paste(screen.getByLabelText('Host'), 'pal.example.com');

  expect(screen.getByText('Your password would travel unencrypted')).toBeOnTheScreen();
});

it('adds no server when secure storage fails', async () => {
  const secureStorage = createFakeSecureStorage();
  jest.spyOn(secureStorage, 'setItem').mockRejectedValue(new Error('keychain is locked'));
  const { user } = await renderApp('server-form', { secureStorage });
  await user.paste(screen.getByLabelText('Host'), 'nas');
  await user.paste(screen.getByLabelText('Admin password'), 'secret');

  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText(/Nothing was changed/)).toBeOnTheScreen();
  expect(useServersStore.getState().servers).toEqual([]);
});

it('renames a server without asking for its password', async () => {
  const user = await renderEditForm();

  await user.paste(screen.getByLabelText('Name'), 'Family');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByRole('button', { name: 'Edit: Family' })).toBeOnTheScreen();
});

it('asks for the password again when the host changes', async () => {
  const user = await renderEditForm();

  await user.paste(screen.getByLabelText('Host'), 'other');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Enter the admin password for this address.')).toBeOnTheScreen();
});

it('deletes a server after confirmation', async () => {
  const user = await renderEditForm();

  await user.press(screen.getByRole('button', { name: 'Delete server' }));
  await user.press(screen.getByRole('button', { name: 'Delete' }));

  expect(await screen.findByText('No servers yet')).toBeOnTheScreen();
});
