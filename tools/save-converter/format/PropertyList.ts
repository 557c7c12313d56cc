import type { BinaryReader, ValueReader } from './BinaryReader';
import { type Property, readProperty } from './property';
import { SaveFormatError } from './SaveFormatError';

const LIST_TERMINATOR = 'None';
const NULL_GUID = '0'.repeat(32);

/**
 * The properties of one struct. A value is decoded only on request, and names ignore case. The
 * game omits a property that has its default value, so each `find` method can return undefined.
 */
export class PropertyList {
  private readonly properties = new Map<string, Property>();
  private readonly reader: BinaryReader;
  private isFullyIndexed = false;

  /** Indexes only as far as a lookup needs, which skips most of an empty storage slot. */
  private constructor(reader: BinaryReader) {
    this.reader = reader;
  }

  /** Consumes the whole list, so that `reader` continues after it. */
  static readFrom(reader: BinaryReader): PropertyList {
    const list = new PropertyList(reader);
    while (!list.isFullyIndexed) {
      list.indexNextProperty();
    }
    return list;
  }

  private indexNextProperty(): void {
    const name = this.reader.readString();
    if (name === LIST_TERMINATOR) {
      this.isFullyIndexed = true;
    } else {
      this.properties.set(name.toLowerCase(), readProperty(this.reader));
    }
  }

  private findProperty(name: string, ...expectedTypes: string[]): Property | undefined {
    const key = name.toLowerCase();
    while (!this.isFullyIndexed && !this.properties.has(key)) {
      this.indexNextProperty();
    }
    const property = this.properties.get(key);
    if (property && !expectedTypes.includes(property.type)) {
      throw new SaveFormatError(`property ${name} is not of type ${expectedTypes.join(' or ')}`);
    }
    return property && { type: property.type, body: property.body.clone() };
  }

  private getBody(name: string, expectedType: string): BinaryReader {
    const property = this.findProperty(name, expectedType);
    if (!property) {
      throw new SaveFormatError(`property ${name} is missing`);
    }
    return property.body;
  }

  findBoolean(name: string): boolean | undefined {
    const property = this.findProperty(name, 'BoolProperty');
    return property && property.body.readUint8() !== 0;
  }

  /** Accepts both types, because the game changed several Int properties to Byte. */
  findInteger(name: string): number | undefined {
    const property = this.findProperty(name, 'IntProperty', 'ByteProperty');
    return property?.type === 'IntProperty'
      ? property.body.readInt32()
      : property?.body.readUint8();
  }

  findString(name: string): string | undefined {
    return this.findProperty(
      name,
      'StrProperty',
      'NameProperty',
      'EnumProperty',
    )?.body.readString();
  }

  /** An all-zero guid counts as absent. */
  findGuid(name: string): string | undefined {
    const guid = this.findProperty(name, 'StructProperty')?.body.readGuid();
    return guid === NULL_GUID ? undefined : guid;
  }

  findStruct(name: string): PropertyList | undefined {
    const property = this.findProperty(name, 'StructProperty');
    return property && new PropertyList(property.body);
  }

  getStruct(name: string): PropertyList {
    return new PropertyList(this.getBody(name, 'StructProperty'));
  }

  /** Returns the content of the `RawData` byte array, which holds a nested encoding. */
  getRawData(): BinaryReader {
    const body = this.getBody('RawData', 'ArrayProperty');
    return body.readSlice(body.readUint32());
  }

  readStringArray(name: string): string[] {
    const body = this.findProperty(name, 'ArrayProperty')?.body;
    return body?.readElements(body.readUint32(), (reader) => reader.readString()) ?? [];
  }

  /** Converts each struct as it is read, so that a large array never exists as property lists. */
  readStructArray<Element>(
    name: string,
    convertStruct: (struct: PropertyList) => Element,
  ): Element[] {
    const body = this.findProperty(name, 'ArrayProperty')?.body;
    if (!body) {
      return [];
    }
    const count = body.readUint32();
    // The structs are the body of one nested property, which repeats the name.
    body.readString();
    const structs = readProperty(body).body;
    return structs.readElements(count, (reader) => convertStruct(PropertyList.readFrom(reader)));
  }

  /** A map does not record its struct types, so `readEntry` must consume one key and one value. */
  readMapEntries<Entry>(name: string, readEntry: ValueReader<Entry>): Entry[] {
    const body = this.findProperty(name, 'MapProperty')?.body;
    if (!body) {
      return [];
    }
    // The count of removed keys, which is always 0.
    body.readUint32();
    return body.readElements(body.readUint32(), readEntry);
  }
}
