import { SaveFormatError } from './SaveFormatError';

export const GUID_BYTE_COUNT = 16;

/** Reads little-endian values from `buffer`, and throws instead of reading past `endOffset`. */
export class BinaryReader {
  private readonly buffer: Buffer;
  private readonly endOffset: number;
  private offset: number;

  constructor(buffer: Buffer, offset = 0, endOffset = buffer.length) {
    this.buffer = buffer;
    this.offset = offset;
    this.endOffset = endOffset;
  }

  /** Advances by `byteCount` and returns the previous offset. */
  skipBytes(byteCount: number): number {
    const startOffset = this.offset;
    if (startOffset + byteCount > this.endOffset) {
      throw new SaveFormatError(
        `corrupt data: ${byteCount} bytes at offset ${startOffset} end after offset ${this.endOffset}`,
      );
    }
    this.offset += byteCount;
    return startOffset;
  }

  /** Returns a reader for the next `byteCount` bytes, without copying them. */
  readSlice(byteCount: number): BinaryReader {
    const startOffset = this.skipBytes(byteCount);
    return new BinaryReader(this.buffer, startOffset, this.offset);
  }

  clone(): BinaryReader {
    return new BinaryReader(this.buffer, this.offset, this.endOffset);
  }

  readUint8(): number {
    return this.buffer.readUint8(this.skipBytes(1));
  }

  readInt32(): number {
    return this.buffer.readInt32LE(this.skipBytes(4));
  }

  readUint32(): number {
    return this.buffer.readUint32LE(this.skipBytes(4));
  }

  /** The length prefix counts a final NUL, and is negative for UTF-16. */
  readString(): string {
    const length = this.readInt32();
    const isUtf16 = length < 0;
    const unitByteCount = isUtf16 ? 2 : 1;
    const startOffset = this.skipBytes(Math.abs(length) * unitByteCount);
    const encoding = isUtf16 ? 'utf16le' : 'latin1';
    return this.buffer.toString(encoding, startOffset, this.offset - unitByteCount);
  }

  /** Returns 32 upper-case hex digits, the form of a player file name. */
  readGuid(): string {
    const words = Array.from({ length: 4 }, () => this.readUint32());
    return words.map((word) => word.toString(16).toUpperCase().padStart(8, '0')).join('');
  }

  /** `count` is untrusted, so nothing is preallocated: a wrong one fails at the end of the data. */
  readElements<Element>(count: number, readElement: ValueReader<Element>): Element[] {
    const elements: Element[] = [];
    while (elements.length < count) {
      elements.push(readElement(this));
    }
    return elements;
  }
}

export type ValueReader<Value> = (reader: BinaryReader) => Value;
