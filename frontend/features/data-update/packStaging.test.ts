import { omit } from 'es-toolkit';

import { createInstalledPack } from '../../data/installedPack';
import { createFakePackStorage } from '../../test/fakePackStorage';
import {
  createArchive,
  createPackContent,
  createRelease,
  UPDATE_MANIFEST,
} from '../../test/packArchives';
import { stagePack } from './packStaging';

const validArchive = createArchive();

function stageArchive(archive: Uint8Array, packStorage = createFakePackStorage()) {
  return stagePack(packStorage, createRelease(archive), archive);
}

/** Overwrites the uncompressed size that the zip's central directory declares for an entry. */
function declareEntrySize(archive: Uint8Array, entryName: string, byteCount: number) {
  const sizeToNameOffset = 22;
  const buffer = Buffer.from(archive);
  buffer.writeUInt32LE(byteCount, buffer.lastIndexOf(entryName) - sizeToNameOffset);
  return buffer;
}

it('stores a valid pack so that it can be read', async () => {
  const reader = await stageArchive(validArchive);

  expect(createInstalledPack(reader).getTable('manifest').version).toBe('9.0.0.1');
});

it.each([
  ['an entry outside the pack', { '../escape.json': {} }, 'unexpected entry "../escape.json"'],
  ['a record that breaks the schema', { 'items.json': [{ id: 7 }] }, 'expected string'],
  ['no creatures', { 'creatures.json': [] }, 'too_small'],
  ['a reference to a missing record', { 'skills.json': [] }, 'which is not in skills'],
  ['a text that is not a string', { 'locales/de.json': { key: 1 } }, 'expected string'],
  ['a text table that is not an object', { 'locales/de.json': [] }, 'is not an object'],
  [
    'another version than announced',
    { 'manifest.json': { ...UPDATE_MANIFEST, version: '0.1' } },
    'manifest version is 0.1, expected 9.0.0.1',
  ],
])('refuses a pack with %s', async (_description, replacedFiles, expectedMessage) => {
  const archive = createArchive(createPackContent(replacedFiles));

  await expect(stageArchive(archive)).rejects.toMatchObject({
    reason: 'invalidContent',
    message: expect.stringContaining(expectedMessage),
  });
});

it('refuses a pack that lacks a language', async () => {
  const archive = createArchive(omit(createPackContent(), ['locales/th.json']));

  await expect(stageArchive(archive)).rejects.toThrow('archive lacks the entry "locales/th.json"');
});

it.each([
  ['an empty file', new Uint8Array()],
  ['a web page', Buffer.from('<!doctype html><title>Sign in to Wi-Fi</title>')],
  ['a truncated zip', validArchive.subarray(0, 100_000)],
])('refuses %s', async (_description, archive) => {
  await expect(stageArchive(archive)).rejects.toMatchObject({ reason: 'invalidContent' });
});

it('reports a newer schema version even if the pack has other files', async () => {
  const archive = createArchive({ 'manifest.json': { schemaVersion: 99 }, 'quests.json': [] });

  await expect(stageArchive(archive)).rejects.toMatchObject({ reason: 'unsupportedSchema' });
});

describe('a pack that extracts to more than 128 MB', () => {
  const archive = createArchive(createPackContent({ 'icons.json': 'a'.repeat(128 * 1024 * 1024) }));

  it('is refused before anything is written', async () => {
    const packStorage = { ...createFakePackStorage(), writeFile: jest.fn() };

    await expect(stageArchive(archive, packStorage)).rejects.toMatchObject({ reason: 'tooLarge' });
    expect(packStorage.writeFile).not.toHaveBeenCalled();
  });

  it('is refused even if its directory declares a small size', async () => {
    const misdeclaredArchive = declareEntrySize(archive, 'icons.json', 2);

    await expect(stageArchive(misdeclaredArchive)).rejects.toMatchObject({ reason: 'tooLarge' });
  });
});

it('reports a full disk', async () => {
  const writeFile = jest.fn().mockRejectedValue(new Error('ENOSPC'));

  const staging = stageArchive(validArchive, { ...createFakePackStorage(), writeFile });

  await expect(staging).rejects.toMatchObject({ reason: 'storageFailed' });
});

it('deletes the files of a refused pack', async () => {
  const packStorage = createFakePackStorage();
  const archive = createArchive(createPackContent({ 'creatures.json': [] }));

  await expect(stageArchive(archive, packStorage)).rejects.toThrow();

  expect(await packStorage.listPackIds()).toEqual([]);
});
