import { randomUUID } from 'node:crypto';
import { mkdirSync, realpathSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Returns the path of a directory that is empty before each test and removed after it. */
export function registerTemporaryDirectory(): string {
  const directoryPath = path.join(realpathSync(tmpdir()), `save-converter-${randomUUID()}`);
  beforeEach(() => {
    mkdirSync(directoryPath);
  });
  afterEach(() => rmSync(directoryPath, { recursive: true }));
  return directoryPath;
}
