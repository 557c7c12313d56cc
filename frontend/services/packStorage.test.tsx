import { strToU8 } from 'fflate';

import { devicePackStorage } from './packStorage';

// These tests run on the in-memory file system that expo-file-system ships for Jest.

const PACK_ID = 'pack-1';

function writeTextFile(filePath: string, text: string) {
  return devicePackStorage.writeFile(PACK_ID, filePath, new Uint8Array(strToU8(text)));
}

afterEach(() => devicePackStorage.deletePack(PACK_ID));

it('reads back a file in a subdirectory', async () => {
  await writeTextFile('locales/ja.json', '{"name":"卵"}');

  const reader = await devicePackStorage.openPack(PACK_ID);

  expect(reader.readText('locales/ja.json')).toBe('{"name":"卵"}');
  expect(reader.getByteCount('locales/ja.json')).toBe(14);
});

it('lists a pack until it is deleted', async () => {
  await writeTextFile('items.json', '[]');
  expect(await devicePackStorage.listPackIds()).toEqual([PACK_ID]);

  await devicePackStorage.deletePack(PACK_ID);

  expect(await devicePackStorage.listPackIds()).toEqual([]);
});
