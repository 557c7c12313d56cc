import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { mapValues } from 'es-toolkit';
import { strFromU8, unzipSync } from 'fflate';

import { createTemporaryDirectory } from '../test/temporaryFiles';
import type { PackFiles } from './serializePack';
import { writePackZip } from './writePackZip';

function createZip(files: PackFiles) {
  const zipPath = path.join(createTemporaryDirectory(), 'build', 'pack.zip');
  writePackZip(files, zipPath);
  return readFileSync(zipPath);
}

afterEach(() => {
  jest.useRealTimers();
});

it('holds exactly the files of the pack', () => {
  const zip = createZip({ 'manifest.json': '{}', 'locales/ja.json': '{"item.Wool":"羊毛"}' });

  expect(mapValues(unzipSync(zip), (bytes) => strFromU8(bytes))).toEqual({
    'manifest.json': '{}',
    'locales/ja.json': '{"item.Wool":"羊毛"}',
  });
});

it('gives the same bytes at another time and in another file order', () => {
  const firstZip = createZip({ 'items.json': '[]', 'manifest.json': '{}' });
  jest.useFakeTimers({ now: new Date('2040-06-01') });

  const secondZip = createZip({ 'manifest.json': '{}', 'items.json': '[]' });

  expect(secondZip).toEqual(firstZip);
});

it('leaves no staging file when the zip cannot be written', () => {
  const directory = createTemporaryDirectory({ 'pack.zip/notes.txt': 'a directory' });

  expect(() => writePackZip({ 'manifest.json': '{}' }, path.join(directory, 'pack.zip'))).toThrow();

  expect(readdirSync(directory)).toEqual(['pack.zip']);
});
