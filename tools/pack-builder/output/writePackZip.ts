import { mkdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { sortBy } from 'es-toolkit';
import { strToU8, zipSync } from 'fflate';

import type { PackFiles } from './serializePack';

// A zip stores local time, so a local date gives the same bytes in every time zone.
const ENTRY_DATE = new Date(2000, 0, 1);

/** The bytes depend only on `files`, so a rebuild has the same checksum. */
function zipPackFiles(files: PackFiles): Uint8Array {
  const entries = sortBy(Object.entries(files), [([filePath]) => filePath]);
  return zipSync(
    Object.fromEntries(entries.map(([filePath, content]) => [filePath, strToU8(content)])),
    { mtime: ENTRY_DATE },
  );
}

/** Replaces the file at `zipPath` once the whole archive has been written. */
export function writePackZip(files: PackFiles, zipPath: string): void {
  mkdirSync(path.dirname(zipPath), { recursive: true });
  const stagingPath = `${zipPath}.${process.pid}.staging`;
  try {
    writeFileSync(stagingPath, zipPackFiles(files));
    renameSync(stagingPath, zipPath);
  } finally {
    rmSync(stagingPath, { force: true });
  }
}
