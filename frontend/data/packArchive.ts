import { difference, sumBy } from 'es-toolkit';
import { strFromU8, Unzip, type UnzipFileInfo, UnzipInflate, unzipSync } from 'fflate';
import { z } from 'zod';

import { createTimeSlicer } from '../utils/timeSlicer';
import { getTablePath, PACK_FILE_PATHS } from './packLayout';
import { PackUpdateError } from './PackUpdateError';
import { PACK_SCHEMA_VERSION } from './schema/pack';

const MAX_EXTRACTED_BYTES = 128 * 1024 * 1024;
const MAX_MANIFEST_BYTES = 64 * 1024;
/** Small enough for Hermes to inflate within about one frame. */
const INFLATE_CHUNK_BYTES = 16 * 1024;

const schemaVersionSchema = z.object({ schemaVersion: z.number() });

export type PackFile = { filePath: string; content: Uint8Array<ArrayBuffer> };

function listFileEntries(archive: Uint8Array): UnzipFileInfo[] {
  const entries: UnzipFileInfo[] = [];
  // fflate has no listing function. A filter that refuses every entry reads only the directory.
  unzipSync(archive, {
    filter: (entry) => {
      entries.push(entry);
      return false;
    },
  });
  return entries.filter(({ name }) => !name.endsWith('/'));
}

function assertSupportedSchema(archive: Uint8Array): void {
  const manifestPath = getTablePath('manifest');
  const files = unzipSync(archive, {
    filter: ({ name, originalSize }) => name === manifestPath && originalSize <= MAX_MANIFEST_BYTES,
  });
  const manifest = files[manifestPath];
  if (!manifest) {
    throw new Error(`archive has no ${manifestPath} of at most ${MAX_MANIFEST_BYTES} bytes`);
  }
  const { schemaVersion } = schemaVersionSchema.parse(JSON.parse(strFromU8(manifest)));
  if (schemaVersion !== PACK_SCHEMA_VERSION) {
    throw new PackUpdateError(
      'unsupportedSchema',
      `schemaVersion is ${schemaVersion}, expected ${PACK_SCHEMA_VERSION}`,
    );
  }
}

function assertWithinSizeLimit(extractedBytes: number): void {
  if (extractedBytes > MAX_EXTRACTED_BYTES) {
    throw new PackUpdateError('tooLarge', `extracted size exceeds ${MAX_EXTRACTED_BYTES} bytes`);
  }
}

/** Checks the schema version, entry names and declared sizes of a zip without extracting it. */
export function assertArchiveLayout(archive: Uint8Array): void {
  // This comes first because another schema version may have other files.
  assertSupportedSchema(archive);

  const entries = listFileEntries(archive);
  const entryNames = entries.map(({ name }) => name);
  const [unexpectedName] = difference(entryNames, PACK_FILE_PATHS);
  if (unexpectedName !== undefined) {
    throw new Error(`archive has the unexpected entry "${unexpectedName}"`);
  }
  const [missingName] = difference(PACK_FILE_PATHS, entryNames);
  if (missingName !== undefined) {
    throw new Error(`archive lacks the entry "${missingName}"`);
  }
  assertWithinSizeLimit(sumBy(entries, ({ originalSize }) => originalSize));
}

function concatenateChunks(chunks: readonly Uint8Array[]): Uint8Array<ArrayBuffer> {
  const content = new Uint8Array(sumBy(chunks, ({ length }) => length));
  let offset = 0;
  for (const chunk of chunks) {
    content.set(chunk, offset);
    offset += chunk.length;
  }
  return content;
}

/** Inflates the pack's files in time slices, and passes each complete file to `writeFile`. */
export async function extractArchive(
  archive: Uint8Array,
  writeFile: (file: PackFile) => Promise<void>,
): Promise<void> {
  const completedFiles: PackFile[] = [];
  let extractedBytes = 0;

  // An entry's own header can contradict the zip's directory, so names and sizes are checked again.
  const unzipStream = new Unzip((entry) => {
    if (!PACK_FILE_PATHS.includes(entry.name)) {
      return;
    }
    const chunks: Uint8Array[] = [];
    entry.ondata = (error, chunk, isLastChunk) => {
      if (error) {
        throw error;
      }
      extractedBytes += chunk.length;
      assertWithinSizeLimit(extractedBytes);
      chunks.push(chunk);
      if (isLastChunk) {
        completedFiles.push({ filePath: entry.name, content: concatenateChunks(chunks) });
      }
    };
    entry.start();
  });
  unzipStream.register(UnzipInflate);

  const yieldIfDue = createTimeSlicer();
  for (let start = 0; start < archive.length; start += INFLATE_CHUNK_BYTES) {
    const end = start + INFLATE_CHUNK_BYTES;
    unzipStream.push(archive.subarray(start, end), end >= archive.length);
    await Promise.all(completedFiles.splice(0).map(writeFile));
    await yieldIfDue();
  }
}
