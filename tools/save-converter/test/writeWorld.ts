import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import {
  type CharacterFixture,
  encodeCharacter,
  encodeLevel,
  type LevelFixture,
  type PlayerIdentity,
} from './encodeLevel';
import {
  type CompressionTag,
  compressSave,
  encodeGuidStruct,
  encodeGvas,
  encodeInt32,
  encodeMap,
  encodeNameArray,
  encodeProperty,
  encodePropertyList,
  encodeString,
  encodeStruct,
  encodeStructArray,
  formatGuid,
  joinBytes,
} from './encodeSave';

type PlayerFixture = PlayerIdentity & {
  partyId: string;
  boxId: string;
  technologyIds?: string[];
  /** Maps in `RecordData`, by property name. */
  countMaps?: Record<string, Record<string, number>>;
  flagMaps?: Record<string, Record<string, boolean>>;
  dimensionalStorage?: CharacterFixture[];
};

export type WorldFixture = Omit<LevelFixture, 'players'> & {
  worldName?: string;
  players?: PlayerFixture[];
  levelTag?: CompressionTag;
};

export const FIRST_PLAYER = { uid: 'A1', name: 'Ash', guildId: 'A2', partyId: 'A3', boxId: 'A4' };
export const FIRST_BASE = { guildId: 'A2', workerContainerId: 'A5' };
export const SECOND_PLAYER = {
  uid: 'B1',
  name: 'Émile',
  guildId: 'B2',
  partyId: 'B3',
  boxId: 'B4',
};
export const SECOND_BASE = { guildId: 'B2', workerContainerId: 'B5' };

export const TWO_GUILD_WORLD: WorldFixture = {
  players: [FIRST_PLAYER, SECOND_PLAYER],
  bases: [FIRST_BASE, SECOND_BASE],
  characters: [
    { characterId: 'SheepBall', containerId: FIRST_BASE.workerContainerId, gender: 'Male' },
    { characterId: 'Anubis', containerId: SECOND_BASE.workerContainerId, passiveIds: ['Rare'] },
    {
      characterId: 'PinkCat',
      containerId: FIRST_PLAYER.boxId,
      intValues: { Level: 7, Talent_HP: 9 },
    },
  ],
};

function encodeRecordMaps<Value>(
  maps: Record<string, Record<string, Value>>,
  valueType: string,
  encodeValue: (value: Value) => Buffer,
): Buffer[] {
  return Object.entries(maps).map(([name, values]) => {
    const entries = Object.entries(values).map(([key, value]) =>
      joinBytes(encodeString(key), encodeValue(value)),
    );
    return encodeMap(name, 'Name', valueType, entries);
  });
}

function encodePlayerFile(player: PlayerFixture): Buffer {
  const recordMaps = [
    ...encodeRecordMaps(player.countMaps ?? {}, 'Int', encodeInt32),
    ...encodeRecordMaps(player.flagMaps ?? {}, 'Bool', (flag) => Buffer.of(Number(flag))),
  ];
  const saveData = encodeStruct('SaveData', [
    encodeStruct('OtomoCharacterContainerId', [encodeGuidStruct('ID', player.partyId)]),
    encodeStruct('PalStorageContainerId', [encodeGuidStruct('ID', player.boxId)]),
    encodeNameArray('UnlockedRecipeTechnologyNames', player.technologyIds ?? []),
    recordMaps.length > 0 && encodeStruct('RecordData', recordMaps),
  ]);
  return encodeGvas('PalWorldPlayerSaveGame', saveData);
}

function encodeStorageFile(characters: CharacterFixture[]): Buffer {
  const slots = characters.map((character) => encodePropertyList([encodeCharacter(character)]));
  return encodeGvas(
    'PalDimensionPalStorageSaveGame',
    encodeStructArray('SaveParameterArray', slots),
  );
}

function encodeMetaFile(worldName: string): Buffer {
  const saveData = encodeStruct('SaveData', [
    encodeProperty('WorldName', 'Str', encodeString(worldName)),
  ]);
  return encodeGvas('PalWorldBaseInfoSaveGame', saveData);
}

export function writeWorld(directoryPath: string, world: WorldFixture): void {
  function writeSave(relativePath: string, rawBytes: Buffer, tag?: CompressionTag): void {
    writeFileSync(path.join(directoryPath, relativePath), compressSave(rawBytes, tag));
  }

  mkdirSync(path.join(directoryPath, 'Players'), { recursive: true });
  writeSave('Level.sav', encodeLevel(world), world.levelTag);
  writeSave('LevelMeta.sav', encodeMetaFile(world.worldName ?? 'Test world'));
  for (const player of world.players ?? []) {
    writeSave(`Players/${formatGuid(player.uid)}.sav`, encodePlayerFile(player));
    if (player.dimensionalStorage) {
      writeSave(
        `Players/${formatGuid(player.uid)}_dps.sav`,
        encodeStorageFile(player.dimensionalStorage),
      );
    }
  }
}
