import { setCatchCount } from '../progress/progressStore';
import { parseBackup, serializeBackup } from './backupFile';
import { BACKUP_STORES } from './backupStores';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

function createFileText(fields: object) {
  return JSON.stringify({ format: 'hatchlore-progress', version: 1, stores: {}, ...fields });
}

it.each([
  ['plain text', 'shopping list', 'wrongFormat'],
  ['a save summary', '{"worlds":[]}', 'wrongFormat'],
  ['deeply nested JSON', '['.repeat(100_000) + ']'.repeat(100_000), 'wrongFormat'],
  ['an empty file', '', 'truncated'],
  ['a truncated export', createFileText({}).slice(0, -3), 'truncated'],
  ['a newer file version', createFileText({ version: 2 }), 'newerVersion'],
  [
    'a newer store version',
    createFileText({ stores: { progress: { version: 2, state: {} } } }),
    'newerVersion',
  ],
  [
    'an unknown store',
    createFileText({ stores: { future: { version: 1, state: {} } } }),
    'newerVersion',
  ],
  [
    'an invalid record',
    createFileText({ stores: { playerLevel: { version: 1, state: { level: 'ten' } } } }),
    'invalidContent',
  ],
])('rejects %s', (_description, text, expectedReason) => {
  expect(parseBackup(text, BACKUP_STORES)).toEqual({ success: false, reason: expectedReason });
});

it.each([
  ['a byte order mark', (text: string) => `\uFEFF${text}`],
  [
    'CRLF line ends and indentation',
    (text: string) => JSON.stringify(JSON.parse(text), null, '\t').replaceAll('\n', '\r\n'),
  ],
])('reads a file with %s like the clean file', (_description, rewriteText) => {
  setCatchCount('モコロン', 2);
  const cleanText = serializeBackup(BACKUP_STORES);

  const result = parseBackup(rewriteText(cleanText), BACKUP_STORES);

  expect(result).toEqual({ ...parseBackup(cleanText, BACKUP_STORES), success: true });
});
