import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { SAMPLE_EXPORT_FILES } from './test/sampleExport';
import { createTemporaryDirectory } from './test/temporaryFiles';

const OLD_PACK_FILES = { 'manifest.json': 'old manifest', 'creatures.json': 'old creatures' };

function runBuilder(exportFiles: typeof SAMPLE_EXPORT_FILES, outputDirectory: string) {
  const exportDirectory = createTemporaryDirectory(exportFiles);
  const zipPath = path.join(createTemporaryDirectory(), 'pack.zip');
  const command = ['--import', 'tsx', path.join(__dirname, 'cli.ts')];
  return spawnSync(process.execPath, [
    ...command,
    exportDirectory,
    '--output',
    outputDirectory,
    '--zip',
    zipPath,
  ]);
}

function readManifest(packDirectory: string) {
  return readFileSync(path.join(packDirectory, 'manifest.json'), 'utf8');
}

it('replaces the old pack', () => {
  const outputDirectory = createTemporaryDirectory(OLD_PACK_FILES);

  runBuilder(SAMPLE_EXPORT_FILES, outputDirectory);

  expect(readManifest(outputDirectory)).toContain('"version":"2.0.0.1"');
});

it('leaves the old pack untouched when the export is defective', () => {
  const outputDirectory = createTemporaryDirectory(OLD_PACK_FILES);

  const { status } = runBuilder({ ...SAMPLE_EXPORT_FILES, 'export.json': '{' }, outputDirectory);

  expect(status).toBe(1);
  expect(readManifest(outputDirectory)).toBe('old manifest');
});

it('refuses to replace a directory that is not a pack', () => {
  const outputDirectory = createTemporaryDirectory({ 'notes.txt': 'notes' });

  const { status } = runBuilder(SAMPLE_EXPORT_FILES, outputDirectory);

  expect(status).toBe(1);
  expect(readdirSync(outputDirectory)).toEqual(['notes.txt']);
});
