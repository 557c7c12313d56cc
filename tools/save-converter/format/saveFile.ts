import { readFile, stat } from 'node:fs/promises';

import { BinaryReader } from './BinaryReader';
import { decompressSave, MAX_SAVE_BYTE_COUNT } from './container';
import { PropertyList } from './PropertyList';
import { SaveFormatError } from './SaveFormatError';

const GVAS_SIGNATURE = 'GVAS';
/** The save version, two package versions, the engine version and its changelist. */
const VERSION_FIELDS_BYTE_COUNT = 22;
const CUSTOM_VERSION_BYTE_COUNT = 20;
const CLASS_NAME_PREFIX = '/Script/Pal.';

/** Consumes the GVAS header, whose last field is the class name. */
function readClassName(reader: BinaryReader): string {
  reader.skipBytes(GVAS_SIGNATURE.length + VERSION_FIELDS_BYTE_COUNT);
  // The engine branch, then the format of the custom versions.
  reader.readString();
  reader.readInt32();
  reader.skipBytes(reader.readUint32() * CUSTOM_VERSION_BYTE_COUNT);
  return reader.readString();
}

function parseGvas(rawBytes: Buffer, className: string): PropertyList {
  if (rawBytes.toString('latin1', 0, GVAS_SIGNATURE.length) !== GVAS_SIGNATURE) {
    throw new SaveFormatError('not a Palworld save: the content has no GVAS signature');
  }
  const reader = new BinaryReader(rawBytes);
  if (readClassName(reader) !== CLASS_NAME_PREFIX + className) {
    throw new SaveFormatError(`wrong kind of save: expected class ${className}`);
  }
  return PropertyList.readFrom(reader);
}

async function readFileBytes(filePath: string): Promise<Buffer> {
  const stats = await stat(filePath);
  if (!stats.isFile()) {
    throw new SaveFormatError('not a regular file');
  }
  if (stats.size > MAX_SAVE_BYTE_COUNT) {
    throw new SaveFormatError(`file size of ${stats.size} bytes exceeds the 1 GB limit`);
  }
  return readFile(filePath);
}

/** Passes the root properties to `readContent`. A format error, even from there, names the file. */
export async function readSaveFile<Content>(
  filePath: string,
  className: string,
  readContent: (root: PropertyList) => Content,
): Promise<Content> {
  try {
    const rawBytes = await decompressSave(await readFileBytes(filePath));
    return readContent(parseGvas(rawBytes, className));
  } catch (error) {
    if (error instanceof SaveFormatError) {
      throw new SaveFormatError(`${filePath}: ${error.message}`, { cause: error });
    }
    throw error;
  }
}
