import { parseArgs } from 'node:util';

import { buildPack } from './buildPack';
import { getDefaultOutputPaths } from './output/outputPaths';
import { serializePack } from './output/serializePack';
import { writePackDirectory } from './output/writePackDirectory';
import { writePackZip } from './output/writePackZip';

const USAGE =
  'usage: npm run pack:build -- EXPORT_DIRECTORY [--revision NUMBER] [--with-media] [--output DIRECTORY] [--zip FILE]';

function runCommand(): void {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      revision: { type: 'string', default: '1' },
      'with-media': { type: 'boolean', default: false },
      output: { type: 'string' },
      zip: { type: 'string' },
    },
  });
  const [exportDirectory] = positionals;
  if (exportDirectory === undefined || positionals.length > 1) {
    throw new Error(USAGE);
  }
  const revision = Number(values.revision);
  if (!Number.isInteger(revision) || revision < 1) {
    throw new Error(`--revision must be a positive integer, got "${values.revision}"`);
  }

  const includesMedia = values['with-media'];
  const pack = buildPack({ exportDirectory, revision, includesMedia });

  const { version } = pack.tables.manifest;
  const defaultPaths = getDefaultOutputPaths(version, includesMedia);
  const outputDirectory = values.output ?? defaultPaths.directory;
  const zipPath = values.zip ?? defaultPaths.zipPath;
  const files = serializePack(pack);
  writePackDirectory(files, outputDirectory);
  writePackZip(files, zipPath);

  console.log(`Wrote pack ${version} to ${outputDirectory} and ${zipPath}`);
  for (const [tableName, table] of Object.entries(pack.tables)) {
    if (Array.isArray(table)) {
      console.log(`${String(table.length).padStart(7)} ${tableName}`);
    }
  }
}

try {
  runCommand();
} catch (error) {
  console.error(`pack:build: ${error instanceof Error ? error.message : String(error)}`);
  process.exitCode = 1;
}
