// Writes the binary save format, independently of the reader's code.
import { deflateSync } from 'node:zlib';

const OODLE_UNCOMPRESSED_BLOCK_HEADER = Buffer.of(0xcc, 0x0a);

export type CompressionTag = 'PlM1' | 'PlZ1' | 'PlZ2';

export function joinBytes(...parts: (Buffer | Buffer[] | false)[]): Buffer {
  return Buffer.concat(parts.flat().filter((part) => part !== false));
}

export function encodeInt32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeInt32LE(value);
  return bytes;
}

export function encodeString(text: string): Buffer {
  if (text === '') {
    return encodeInt32(0);
  }
  const terminatedText = `${text}\0`;
  return /^[ -~]*$/.test(text)
    ? joinBytes(encodeInt32(terminatedText.length), Buffer.from(terminatedText, 'latin1'))
    : joinBytes(encodeInt32(-terminatedText.length), Buffer.from(terminatedText, 'utf16le'));
}

/** Expands a short hex id, such as `A1`, to 32 digits. */
export function formatGuid(shortId: string): string {
  return shortId.padEnd(32, '0');
}

export function encodeGuid(shortId: string): Buffer {
  return Buffer.from(formatGuid(shortId), 'hex').swap32();
}

export function encodeProperty(
  name: string,
  type: string,
  body: Buffer,
  ...typeFields: Buffer[]
): Buffer {
  const header = [encodeString(name), encodeString(`${type}Property`), encodeInt32(body.length)];
  return joinBytes(header, encodeInt32(0), typeFields, Buffer.of(0), body);
}

export function encodePropertyList(properties: (Buffer | false)[]): Buffer {
  return joinBytes(...properties, encodeString('None'));
}

function encodeStructBody(name: string, structName: string, body: Buffer): Buffer {
  return encodeProperty(name, 'Struct', body, encodeString(structName), Buffer.alloc(16));
}

export function encodeStruct(name: string, properties: (Buffer | false)[]): Buffer {
  return encodeStructBody(name, `Pal${name}`, encodePropertyList(properties));
}

export function encodeGuidStruct(name: string, shortId: string): Buffer {
  return encodeStructBody(name, 'Guid', encodeGuid(shortId));
}

function encodeArray(name: string, elementType: string, count: number, elements: Buffer): Buffer {
  const body = joinBytes(encodeInt32(count), elements);
  return encodeProperty(name, 'Array', body, encodeString(`${elementType}Property`));
}

export function encodeNameArray(name: string, values: string[]): Buffer {
  return encodeArray(name, 'Name', values.length, joinBytes(values.map(encodeString)));
}

export function encodeStructArray(name: string, structs: Buffer[]): Buffer {
  return encodeArray(
    name,
    'Struct',
    structs.length,
    encodeStructBody(name, 'Element', joinBytes(structs)),
  );
}

export function encodeRawData(...parts: Buffer[]): Buffer {
  const bytes = joinBytes(parts);
  return encodeArray('RawData', 'Byte', bytes.length, bytes);
}

export function encodeMap(
  name: string,
  keyType: string,
  valueType: string,
  entries: Buffer[],
): Buffer {
  const body = joinBytes(encodeInt32(0), encodeInt32(entries.length), entries);
  const typeFields = [encodeString(`${keyType}Property`), encodeString(`${valueType}Property`)];
  return encodeProperty(name, 'Map', body, ...typeFields);
}

export function encodeGvas(className: string, rootProperty: Buffer): Buffer {
  const versionFields = [Buffer.alloc(22), encodeString('++UE5+Release-5.1')];
  const customVersions = [encodeInt32(3), encodeInt32(1), Buffer.alloc(20)];
  return joinBytes(
    Buffer.from('GVAS'),
    versionFields,
    customVersions,
    encodeString(`/Script/Pal.${className}`),
    encodePropertyList([rootProperty]),
    encodeInt32(0),
  );
}

/** `PlM1` is written as one uncompressed Oodle block, which holds at most 256 KB. */
export function compressSave(rawBytes: Buffer, tag: CompressionTag = 'PlZ1'): Buffer {
  const stream =
    tag === 'PlM1' ? joinBytes(OODLE_UNCOMPRESSED_BLOCK_HEADER, rawBytes) : deflateSync(rawBytes);
  const payload = tag === 'PlZ2' ? deflateSync(stream) : stream;
  return joinBytes(
    encodeInt32(rawBytes.length),
    encodeInt32(stream.length),
    Buffer.from(tag),
    payload,
  );
}
