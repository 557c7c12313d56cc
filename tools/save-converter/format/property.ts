import { type BinaryReader, GUID_BYTE_COUNT } from './BinaryReader';

const ARRAY_INDEX_BYTE_COUNT = 4;

export type Property = { type: string; body: BinaryReader };

function skipTypeFields(reader: BinaryReader, type: string): void {
  switch (type) {
    case 'StructProperty':
      reader.readString();
      reader.skipBytes(GUID_BYTE_COUNT);
      break;
    case 'MapProperty':
      reader.readString();
      reader.readString();
      break;
    case 'ArrayProperty':
    case 'ByteProperty':
    case 'EnumProperty':
    case 'SetProperty':
      reader.readString();
      break;
  }
}

function skipOptionalGuid(reader: BinaryReader): void {
  if (reader.readUint8() !== 0) {
    reader.skipBytes(GUID_BYTE_COUNT);
  }
}

/** Reads the part of a property that follows its name. The body is located but not decoded. */
export function readProperty(reader: BinaryReader): Property {
  const type = reader.readString();
  const bodyByteCount = reader.readUint32();
  reader.skipBytes(ARRAY_INDEX_BYTE_COUNT);
  if (type === 'BoolProperty') {
    // The value of a Bool is part of its header.
    const body = reader.readSlice(1);
    skipOptionalGuid(reader);
    return { type, body };
  }
  skipTypeFields(reader, type);
  skipOptionalGuid(reader);
  return { type, body: reader.readSlice(bodyByteCount) };
}
