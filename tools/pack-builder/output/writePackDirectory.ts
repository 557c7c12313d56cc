import { existsSync, mkdirSync, readdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { PackFiles } from './serializePack';

function assertReplaceable(outputDirectory: string): void {
  const entryNames = existsSync(outputDirectory) ? readdirSync(outputDirectory) : [];
  const isPack = ['manifest.json', 'creatures.json'].every((name) => entryNames.includes(name));
  if (entryNames.length > 0 && !isPack) {
    throw new Error(`output directory ${outputDirectory} is not empty and holds no pack`);
  }
}

/** Replaces the pack in `outputDirectory` once every new file has been written. */
export function writePackDirectory(files: PackFiles, outputDirectory: string): void {
  assertReplaceable(outputDirectory);
  const stagingDirectory = `${path.resolve(outputDirectory)}.${process.pid}.staging`;
  try {
    for (const [filePath, content] of Object.entries(files)) {
      const stagedPath = path.join(stagingDirectory, filePath);
      mkdirSync(path.dirname(stagedPath), { recursive: true });
      writeFileSync(stagedPath, content);
    }
    rmSync(outputDirectory, { recursive: true, force: true });
    renameSync(stagingDirectory, outputDirectory);
  } finally {
    rmSync(stagingDirectory, { recursive: true, force: true });
  }
}
