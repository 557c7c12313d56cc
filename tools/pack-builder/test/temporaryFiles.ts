import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const createdDirectories: string[] = [];

afterEach(() => {
  for (const directory of createdDirectories.splice(0)) {
    rmSync(directory, { recursive: true, force: true });
  }
});

/** Writes `files`, by relative path, to a new directory that is removed after the test. */
export function createTemporaryDirectory(files: Record<string, string | Uint8Array> = {}): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'pack-builder-'));
  createdDirectories.push(directory);
  for (const [filePath, content] of Object.entries(files)) {
    const absolutePath = path.join(directory, filePath);
    mkdirSync(path.dirname(absolutePath), { recursive: true });
    writeFileSync(absolutePath, content);
  }
  return directory;
}
