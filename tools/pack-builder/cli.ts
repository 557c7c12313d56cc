import path from 'node:path';
import { parseArgs } from 'node:util';

import { buildPack } from './buildPack';
import { serializePack } from './output/serializePack';
import { writePackDirectory } from './output/writePackDirectory';

const USAGE =
  'usage: npm run pack:build -- EXPORT_DIRECTORY [--revision NUMBER] [--output DIRECTORY]';
const BUNDLED_PACK_DIRECTORY = path.join(__dirname, '../../frontend/data/bundled');

function runCommand(): void {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      revision: { type: 'string', default: '1' },
      output: { type: 'string', default: BUNDLED_PACK_DIRECTORY },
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

  const pack = buildPack({ exportDirectory, revision });
  writePackDirectory(serializePack(pack), values.output);

  console.log(`Wrote pack ${pack.tables.manifest.version} to ${values.output}`);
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
