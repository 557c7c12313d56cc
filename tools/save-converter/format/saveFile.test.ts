import { truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import fc from 'fast-check';

import { encodeLevel } from '../test/encodeLevel';
import { compressSave, encodeGvas, encodeStruct, joinBytes } from '../test/encodeSave';
import { registerTemporaryDirectory } from '../test/temporaryDirectory';
import { TWO_GUILD_WORLD } from '../test/writeWorld';
import { readLevelFile } from '../world/levelFile';
import { SaveFormatError } from './SaveFormatError';

const RAW_BYTES = encodeLevel(TWO_GUILD_WORLD);
const FILE_BYTES = compressSave(RAW_BYTES, 'PlZ2');
const FUZZ_OPTIONS = { seed: 1, numRuns: 500 };

const levelPath = path.join(registerTemporaryDirectory(), 'Level.sav');

function readLevelBytes(fileBytes: Buffer) {
  writeFileSync(levelPath, fileBytes);
  return readLevelFile(levelPath);
}

function generateMutations(bytes: Buffer) {
  const edits = fc.array(fc.tuple(fc.nat(bytes.length - 1), fc.nat(255)), { minLength: 1 });
  return fc.noBias(edits).map((offsetsAndValues) => {
    const mutatedBytes = Buffer.from(bytes);
    offsetsAndValues.forEach(([offset, value]) => mutatedBytes.writeUint8(value, offset));
    return mutatedBytes;
  });
}

function generateTruncations(bytes: Buffer) {
  return fc.nat(bytes.length - 1).map((byteCount) => bytes.subarray(0, byteCount));
}

it('reads a save behind a Game Pass header', async () => {
  const level = await readLevelBytes(joinBytes(Buffer.alloc(8), Buffer.from('CNK0'), FILE_BYTES));

  expect(level.bases).toHaveLength(2);
});

it.each([
  ['an empty file', Buffer.alloc(0), 'not a Palworld save'],
  ['a text file', Buffer.from('{"worlds": []}'), 'not a Palworld save'],
  ['other compressed content', compressSave(Buffer.from('text')), 'not a Palworld save'],
  ['a truncated PlZ1 file', compressSave(RAW_BYTES).subarray(0, 100), 'truncated or corrupt'],
  ['a truncated PlZ2 file', FILE_BYTES.subarray(0, 100), 'truncated or corrupt'],
  [
    'a player file',
    compressSave(encodeGvas('PalWorldPlayerSaveGame', encodeStruct('SaveData', []))),
    'wrong kind of save',
  ],
])('names the file and the cause for %s', async (_description, fileBytes, expectedCause) => {
  await expect(readLevelBytes(fileBytes)).rejects.toThrow(`${levelPath}: ${expectedCause}`);
});

it('rejects a declared size above 1 GB', async () => {
  const fileBytes = Buffer.from(FILE_BYTES);
  fileBytes.writeUint32LE(1_073_741_825);

  await expect(readLevelBytes(fileBytes)).rejects.toThrow('exceeds the 1 GB limit');
});

it('rejects a file above 1 GB', async () => {
  writeFileSync(levelPath, FILE_BYTES);
  truncateSync(levelPath, 1_073_741_825);

  await expect(readLevelFile(levelPath)).rejects.toThrow('exceeds the 1 GB limit');
});

it('rejects a file that is truncated at any offset', async () => {
  const property = fc.asyncProperty(generateTruncations(FILE_BYTES), (fileBytes) =>
    expect(readLevelBytes(fileBytes)).rejects.toBeInstanceOf(SaveFormatError),
  );

  await fc.assert(property, FUZZ_OPTIONS);
});

it.each([
  ['a mutated file', generateMutations(FILE_BYTES)],
  ['mutated content', generateMutations(RAW_BYTES).map(compressSave)],
  ['truncated content', generateTruncations(RAW_BYTES).map(compressSave)],
])('fails on %s only with a one-line error that names the file', async (_description, files) => {
  const property = fc.asyncProperty(files, async (fileBytes) => {
    await readLevelBytes(fileBytes).catch((error: Error) => {
      expect(error.message).toMatch(/^.*Level\.sav: .+$/);
    });
  });

  await fc.assert(property, FUZZ_OPTIONS);
});
