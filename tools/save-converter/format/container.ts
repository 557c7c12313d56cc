import { inflateSync } from 'node:zlib';

import { SaveFormatError } from './SaveFormatError';

export const MAX_SAVE_BYTE_COUNT = 1024 ** 3;
const HEADER_BYTE_COUNT = 12;
/** Game Pass puts a header with this tag before the real one. */
const WRAPPER_TAG = 'CNK0';
const COMPRESSION_TAGS = ['PlM1', 'PlZ1', 'PlZ2'];

function readTag(fileBytes: Buffer): string {
  return fileBytes.toString('latin1', 8, HEADER_BYTE_COUNT);
}

function assertByteCount(bytes: Buffer, expectedByteCount: number): void {
  if (bytes.length !== expectedByteCount) {
    throw new SaveFormatError(
      `truncated or corrupt: the header declares ${expectedByteCount} bytes, found ${bytes.length}`,
    );
  }
}

function inflateZlib(payload: Buffer): Buffer {
  try {
    return inflateSync(payload, { maxOutputLength: MAX_SAVE_BYTE_COUNT });
  } catch (cause) {
    const isOversized = cause instanceof RangeError;
    const message = isOversized
      ? 'zlib stream exceeds the 1 GB limit'
      : 'truncated or corrupt zlib stream';
    throw new SaveFormatError(message, { cause });
  }
}

async function decodeOodle(payload: Buffer, rawByteCount: number): Promise<Buffer> {
  // ooz-wasm uses top-level await, so a CommonJS module can only import it dynamically.
  const { decompress } = await import('ooz-wasm');
  try {
    return Buffer.from(decompress(payload, rawByteCount).buffer);
  } catch (cause) {
    throw new SaveFormatError('corrupt Oodle stream', { cause });
  }
}

/** Returns the GVAS bytes of a `.sav` file. */
export async function decompressSave(fileBytes: Buffer): Promise<Buffer> {
  const isWrapped = readTag(fileBytes) === WRAPPER_TAG;
  const container = isWrapped ? fileBytes.subarray(HEADER_BYTE_COUNT) : fileBytes;
  const tag = readTag(container);
  if (!COMPRESSION_TAGS.includes(tag)) {
    throw new SaveFormatError('not a Palworld save: the header has no PlM or PlZ tag');
  }
  const rawByteCount = container.readUint32LE(0);
  const compressedByteCount = container.readUint32LE(4);
  if (rawByteCount > MAX_SAVE_BYTE_COUNT) {
    throw new SaveFormatError(`decompressed size of ${rawByteCount} bytes exceeds the 1 GB limit`);
  }

  // PlZ2 is compressed twice, and its header declares the size of the inner stream.
  const payload = container.subarray(HEADER_BYTE_COUNT);
  const stream = tag === 'PlZ2' ? inflateZlib(payload) : payload;
  assertByteCount(stream, compressedByteCount);

  const rawBytes = tag === 'PlM1' ? await decodeOodle(stream, rawByteCount) : inflateZlib(stream);
  assertByteCount(rawBytes, rawByteCount);
  return rawBytes;
}
