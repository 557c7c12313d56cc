import { act, screen } from '@testing-library/react-native';

import { bundledPack } from '../../../data/bundledPack';
import type { Services } from '../../../services/services';
import { createFakeBackend, failWithoutReply } from '../../../test/fakeBackend';
import { createFakePackStorage, createStalledPackStorage } from '../../../test/fakePackStorage';
import { createFakeNetwork } from '../../../test/fakeServices';
import { createArchive, createPackContent, createRelease } from '../../../test/packArchives';
import { renderApp } from '../../../test/renderApp';
import { renderSignedInApp } from '../../../test/signInHelpers';
import { setCatchCount } from '../../progress/progressStore';

const bundledManifest = bundledPack.getTable('manifest');
const BUNDLED_VERSION_TEXT = `Data version ${bundledManifest.version}`;
const NEW_VERSION_TEXT = 'Data version 9.0.0.1';

const validArchive = createArchive();
const wifiNetwork = createFakeNetwork({ isConnected: true, isWifi: true });

function createUpdateServices(archive = validArchive) {
  return {
    backend: createFakeBackend({ getLatestPack: jest.fn(async () => createRelease(archive)) }),
    packStorage: createFakePackStorage(archive),
  };
}

async function checkForUpdate(serviceOverrides?: Partial<Services>) {
  const { user } = await renderApp('settings', serviceOverrides);
  await user.press(screen.getByRole('button', { name: 'Check for update' }));
  return user;
}

async function downloadUpdate(serviceOverrides?: Partial<Services>) {
  const user = await checkForUpdate({ ...createUpdateServices(), ...serviceOverrides });
  await user.press(await screen.findByRole('button', { name: 'Download' }));
  return user;
}

it.each([
  ['no pack', undefined],
  ['the active version', { ...createRelease(validArchive), version: bundledManifest.version }],
])('is up to date if the backend has %s', async (_description, release) => {
  await checkForUpdate({ backend: createFakeBackend({ getLatestPack: async () => release }) });

  expect(await screen.findByText('Your game data is up to date.')).toBeOnTheScreen();
});

it('shows the offline banner if the check gets no reply', async () => {
  await checkForUpdate({ backend: createFakeBackend({ getLatestPack: failWithoutReply }) });

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
});

it('shows the version and game patch of an installed update', async () => {
  await downloadUpdate();

  expect(await screen.findByText(NEW_VERSION_TEXT)).toBeOnTheScreen();
  expect(screen.getByText('Game patch 9.0.0')).toBeOnTheScreen();
});

it('shows the progress of a download', async () => {
  const user = await downloadUpdate({ packStorage: createStalledPackStorage() });

  expect(screen.getByText('1.5 of 6 MB')).toBeOnTheScreen();
  await user.press(screen.getByRole('button', { name: 'Cancel' }));
});

it('offers the update again after a cancelled download', async () => {
  const user = await downloadUpdate({ packStorage: createStalledPackStorage() });

  await user.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(await screen.findByRole('button', { name: 'Download' })).toBeOnTheScreen();
});

it.each([
  ['a checksum mismatch', new Uint8Array(100), 'The download arrived damaged. Try again.'],
  ['an interrupted download', undefined, 'You’re offline'],
])('keeps the old pack after %s', async (_description, downloadedArchive, expectedText) => {
  await downloadUpdate({ packStorage: createFakePackStorage(downloadedArchive) });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByText(BUNDLED_VERSION_TEXT)).toBeOnTheScreen();
});

it('retries an interrupted download with one tap', async () => {
  const packStorage = createFakePackStorage(validArchive);
  jest.spyOn(packStorage, 'downloadArchive').mockRejectedValueOnce(new Error('connection reset'));
  const user = await downloadUpdate({ packStorage });

  await user.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByText(NEW_VERSION_TEXT)).toBeOnTheScreen();
});

it('updates by itself at launch on Wi-Fi', async () => {
  await renderApp('', { ...createUpdateServices(), network: wifiNetwork });

  expect(await screen.findByText('Woolball')).toBeOnTheScreen();
});

it('makes no request at launch on mobile data', async () => {
  const { services } = await renderApp('settings', createUpdateServices());

  expect(services.backend.getLatestPack).not.toHaveBeenCalled();
});

it('offers a pushed release without downloading it, even on Wi-Fi', async () => {
  const backend = createFakeBackend();
  const { services } = await renderSignedInApp('', { backend, network: wifiNetwork });
  const downloadSpy = jest.spyOn(services.packStorage, 'downloadArchive');
  const dataPack = createRelease(validArchive);

  await act(async () => backend.pushEvent({ type: 'dataPack', dataPack }));

  expect(screen.getByText('New game data is available')).toBeOnTheScreen();
  expect(downloadSpy).not.toHaveBeenCalled();
});

it('reports a failed download that was started from the toast', async () => {
  const backend = createFakeBackend();
  const { user } = await renderSignedInApp('', { backend });
  const dataPack = createRelease(validArchive);
  await act(async () => backend.pushEvent({ type: 'dataPack', dataPack }));

  await user.press(screen.getByRole('button', { name: 'Download' }));

  expect(await screen.findByText('Couldn’t update your game data')).toBeOnTheScreen();
});

it('counts a hidden catch once a pack has that creature', async () => {
  const creatures = bundledPack.getTable('creatures');
  const lamball = creatures.find(({ id }) => id === 'SheepBall');
  const content = { 'creatures.json': [...creatures, { ...lamball, id: 'NewPal' }] };
  setCatchCount('NewPal', 1);

  const user = await downloadUpdate(
    createUpdateServices(createArchive(createPackContent(content))),
  );
  await screen.findByText(NEW_VERSION_TEXT);
  await user.press(screen.getByText('Index'));

  expect(await screen.findByText('1 of 302 caught')).toBeOnTheScreen();
});
