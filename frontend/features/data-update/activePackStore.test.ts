import AsyncStorage from '@react-native-async-storage/async-storage';

import { bundledPack } from '../../data/bundledPack';
import { extractArchive } from '../../data/packArchive';
import type { PackStorage } from '../../services/packStorage';
import { createFakePackStorage } from '../../test/fakePackStorage';
import { createArchive, createRelease } from '../../test/packArchives';
import { restoreInstalledPack, switchToPack, useActivePackStore } from './activePackStore';

const archive = createArchive();
const release = createRelease(archive);

async function installPack(version = release.version) {
  const packStorage = createFakePackStorage();
  await extractArchive(archive, ({ filePath, content }) =>
    packStorage.writeFile(release.checksum, filePath, content),
  );
  await switchToPack(await packStorage.openPack(release.checksum), { ...release, version });
  return packStorage;
}

async function relaunchApp(packStorage: PackStorage) {
  useActivePackStore.setState(useActivePackStore.getInitialState(), true);
  await restoreInstalledPack(packStorage);
  return useActivePackStore.getState().pack;
}

it('uses the installed pack after a relaunch', async () => {
  const packStorage = await installPack();

  const pack = await relaunchApp(packStorage);

  expect(pack.getTable('manifest').version).toBe('9.0.0.1');
});

it('reads no file of the installed pack at launch', async () => {
  const packStorage = await installPack();
  const reader = { ...(await packStorage.openPack(release.checksum)), readText: jest.fn() };

  await relaunchApp({ ...packStorage, openPack: async () => reader });

  expect(reader.readText).not.toHaveBeenCalled();
});

it('returns the same object for every read of a table', async () => {
  const pack = await relaunchApp(await installPack());

  expect(pack.getTable('items')).toBe(pack.getTable('items'));
});

it('prefers the bundled pack to an older installed pack', async () => {
  const packStorage = await installPack('0.9.0.1');

  expect(await relaunchApp(packStorage)).toBe(bundledPack);
});

it('uses the bundled pack if an installed file was truncated', async () => {
  const packStorage = await installPack();
  await packStorage.writeFile(release.checksum, 'items.json', new Uint8Array(10));

  expect(await relaunchApp(packStorage)).toBe(bundledPack);
});

it('uses the bundled pack if the installed files are gone', async () => {
  await installPack();

  expect(await relaunchApp(createFakePackStorage())).toBe(bundledPack);
});

it('switches to the bundled pack when a file of the right size proves unreadable', async () => {
  const packStorage = await installPack();
  const reader = await packStorage.openPack(release.checksum);
  const zeroedContent = new Uint8Array(reader.getByteCount('items.json'));
  await packStorage.writeFile(release.checksum, 'items.json', zeroedContent);
  const damagedPack = await relaunchApp(packStorage);

  const items = await Promise.resolve(damagedPack.getTable('items'));

  expect(items).toBe(bundledPack.getTable('items'));
  expect(useActivePackStore.getState().pack).toBe(bundledPack);
});

it('keeps the old pack if the switch cannot be saved', async () => {
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('disk full'));

  await expect(installPack()).rejects.toThrow('disk full');

  expect(useActivePackStore.getState().pack).toBe(bundledPack);
});

it('deletes the files of an interrupted installation at launch', async () => {
  const packStorage = await installPack();
  await packStorage.writeFile('interrupted', 'items.json', new Uint8Array(10));

  await relaunchApp(packStorage);

  expect(await packStorage.listPackIds()).toEqual([release.checksum]);
});
