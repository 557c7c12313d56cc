import { realpathSync, renameSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import {
  type SaveSummary,
  saveSummarySchema,
} from '@hatchlore/frontend/features/bases/saveSummary';

function isDirectory(entryPath: string): boolean {
  return statSync(entryPath, { throwIfNoEntry: false })?.isDirectory() ?? false;
}

/** Rejects a path that cannot be written, or whose writing could change a save. */
export function validateOutputPath(outputPath: string, worldDirectoryPath: string): void {
  const outputDirectory = path.dirname(outputPath);
  if (!isDirectory(outputDirectory) || isDirectory(outputPath)) {
    throw new Error(`--output ${outputPath} must be a file in an existing directory`);
  }
  const isInsideWorld = (realpathSync(outputDirectory) + path.sep).startsWith(
    worldDirectoryPath + path.sep,
  );
  if (isInsideWorld || path.extname(outputPath).toLowerCase() === '.sav') {
    throw new Error(`--output ${outputPath} must be outside the world directory, and no .sav file`);
  }
}

/** Writes through a temporary file, so that a failure leaves no partial output. */
export function writeSummaryFile(outputPath: string, summary: SaveSummary): void {
  const temporaryPath = `${outputPath}.${process.pid}.tmp`;
  try {
    writeFileSync(temporaryPath, `${JSON.stringify(saveSummarySchema.parse(summary))}\n`);
    renameSync(temporaryPath, outputPath);
  } finally {
    rmSync(temporaryPath, { force: true });
  }
}
