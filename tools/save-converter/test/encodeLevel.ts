import {
  encodeGuid,
  encodeGuidStruct,
  encodeGvas,
  encodeInt32,
  encodeMap,
  encodeNameArray,
  encodeProperty,
  encodePropertyList,
  encodeRawData,
  encodeString,
  encodeStruct,
  joinBytes,
} from './encodeSave';

export type CharacterFixture = {
  characterId: string;
  containerId?: string;
  gender?: 'Male' | 'Female';
  passiveIds?: string[];
  /** Properties such as `Level`, which current saves store as Byte and old saves as Int. */
  byteValues?: Record<string, number>;
  intValues?: Record<string, number>;
};
export type PlayerIdentity = { uid: string; name: string; guildId: string };
export type BaseFixture = { name?: string; guildId: string; workerContainerId: string };
export type LevelFixture = {
  players?: PlayerIdentity[];
  characters?: CharacterFixture[];
  bases?: BaseFixture[];
};

export function encodeCharacter(character: CharacterFixture): Buffer {
  const {
    characterId,
    containerId,
    gender,
    passiveIds,
    byteValues = {},
    intValues = {},
  } = character;
  return encodeStruct('SaveParameter', [
    encodeProperty('CharacterID', 'Name', encodeString(characterId)),
    encodeProperty('Exp', 'Int64', Buffer.alloc(8)),
    gender !== undefined &&
      encodeProperty(
        'Gender',
        'Enum',
        encodeString(`EPalGenderType::${gender}`),
        encodeString('EPalGenderType'),
      ),
    ...Object.entries(byteValues).map(([name, value]) =>
      encodeProperty(name, 'Byte', Buffer.of(value), encodeString('None')),
    ),
    ...Object.entries(intValues).map(([name, value]) =>
      encodeProperty(name, 'Int', encodeInt32(value)),
    ),
    passiveIds !== undefined && encodeNameArray('PassiveSkillList', passiveIds),
    containerId !== undefined &&
      encodeStruct('SlotID', [encodeStruct('ContainerId', [encodeGuidStruct('ID', containerId)])]),
  ]);
}

function encodeCharacterEntry(saveParameter: Buffer, uid = '0', guildId = '0'): Buffer {
  const rawData = encodeRawData(
    encodePropertyList([saveParameter]),
    Buffer.alloc(4),
    encodeGuid(guildId),
  );
  return joinBytes(
    encodePropertyList([encodeGuidStruct('PlayerUId', uid)]),
    encodePropertyList([rawData]),
  );
}

function encodePlayerEntry({ uid, name, guildId }: PlayerIdentity): Buffer {
  const saveParameter = encodeStruct('SaveParameter', [
    encodeProperty('IsPlayer', 'Bool', Buffer.alloc(0), Buffer.of(1)),
    encodeProperty('NickName', 'Str', encodeString(name)),
  ]);
  return encodeCharacterEntry(saveParameter, uid, guildId);
}

function encodeBaseEntry(base: BaseFixture, baseIndex: number): Buffer {
  const id = encodeGuid(`BA5E${baseIndex}`);
  const name = encodeString(base.name ?? '新規生成拠点テンプレート名0(仮)');
  const properties = encodePropertyList([
    encodeStruct('WorkerDirector', [
      encodeRawData(Buffer.alloc(98), encodeGuid(base.workerContainerId)),
    ]),
    encodeRawData(id, name, Buffer.alloc(85), encodeGuid(base.guildId), Buffer.alloc(4)),
  ]);
  return joinBytes(id, properties);
}

export function encodeLevel({ players = [], characters = [], bases }: LevelFixture): Buffer {
  const characterEntries = [
    ...players.map(encodePlayerEntry),
    ...characters.map((character) => encodeCharacterEntry(encodeCharacter(character))),
  ];
  const worldData = encodeStruct('worldSaveData', [
    encodeProperty('UnusedSet', 'Set', Buffer.alloc(8), encodeString('StructProperty')),
    encodeMap('CharacterSaveParameterMap', 'Struct', 'Struct', characterEntries),
    bases !== undefined &&
      encodeMap('BaseCampSaveData', 'Struct', 'Struct', bases.map(encodeBaseEntry)),
  ]);
  return encodeGvas('PalWorldSaveGame', worldData);
}
