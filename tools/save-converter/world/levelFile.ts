import { type BinaryReader, GUID_BYTE_COUNT } from '../format/BinaryReader';
import { PropertyList } from '../format/PropertyList';
import { readSaveFile } from '../format/saveFile';
import { SaveFormatError } from '../format/SaveFormatError';
import { type Character, readCharacter, readCharacterLevel } from './character';

/** The state (1), transform (80) and radius (4) between a base's name and its guild. */
const BASE_PLACEMENT_BYTE_COUNT = 85;
const WORKER_CONTAINER_OFFSET = 98;

/** `uid` is an account identifier, and the name of the player's file. */
export type Player = { uid: string; name: string; level: number; guildId: string };
export type Base = { id: string; name: string; guildId: string; workerContainerId: string };
export type Level = { players: Player[]; characters: Character[]; bases: Base[] };

function readCharacterEntry(reader: BinaryReader): Player | Character {
  const key = PropertyList.readFrom(reader);
  const rawData = PropertyList.readFrom(reader).getRawData();
  const saveParameter = PropertyList.readFrom(rawData).getStruct('SaveParameter');
  if (!saveParameter.findBoolean('IsPlayer')) {
    return readCharacter(saveParameter);
  }

  const uid = key.findGuid('PlayerUId');
  if (uid === undefined) {
    throw new SaveFormatError('a player character has no PlayerUId');
  }
  // An unused field precedes the guild.
  rawData.readUint32();
  return {
    uid,
    name: saveParameter.findString('NickName') ?? '',
    level: readCharacterLevel(saveParameter),
    guildId: rawData.readGuid(),
  };
}

function readBaseEntry(reader: BinaryReader): Base {
  const id = reader.readGuid();
  const properties = PropertyList.readFrom(reader);

  const baseData = properties.getRawData();
  baseData.skipBytes(GUID_BYTE_COUNT);
  const name = baseData.readString();
  baseData.skipBytes(BASE_PLACEMENT_BYTE_COUNT);
  const guildId = baseData.readGuid();

  const workerData = properties.getStruct('WorkerDirector').getRawData();
  workerData.skipBytes(WORKER_CONTAINER_OFFSET);
  return { id, name, guildId, workerContainerId: workerData.readGuid() };
}

export function readLevelFile(filePath: string): Promise<Level> {
  return readSaveFile(filePath, 'PalWorldSaveGame', (root) => {
    const worldData = root.getStruct('worldSaveData');
    const entries = worldData.readMapEntries('CharacterSaveParameterMap', readCharacterEntry);
    return {
      players: entries.filter((entry) => 'uid' in entry),
      characters: entries.filter((entry) => 'characterId' in entry),
      bases: worldData.readMapEntries('BaseCampSaveData', readBaseEntry),
    };
  });
}

export function readWorldName(metaFilePath: string): Promise<string | undefined> {
  return readSaveFile(metaFilePath, 'PalWorldBaseInfoSaveGame', (root) =>
    root.getStruct('SaveData').findString('WorldName'),
  );
}
