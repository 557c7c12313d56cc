import { compact } from 'es-toolkit';

import type { ValueReader } from '../format/BinaryReader';
import type { PropertyList } from '../format/PropertyList';
import { readSaveFile } from '../format/saveFile';
import { type Character, EMPTY_CHARACTER_ID, readCharacter, readCharacterId } from './character';

/** Ids and keys are as stored, before any lookup in the data pack. */
export type PlayerData = {
  /** The party and the box. */
  containerIds: string[];
  capturedIds: string[];
  technologyIds: string[];
  towerBossKeys: string[];
  /** Towers with a difficulty suffix, such as `GrassBoss_Hard`. */
  towerDefeatKeys: string[];
  fieldBossKeys: string[];
};

const readFlag: ValueReader<number> = (reader) => reader.readUint8();
const readCount: ValueReader<number> = (reader) => reader.readInt32();

/** Returns the keys of a map whose flag is set or whose count is above 0. */
function readPositiveKeys(
  recordData: PropertyList | undefined,
  mapName: string,
  readValue: ValueReader<number>,
): string[] {
  const entries = recordData?.readMapEntries(mapName, (reader) => ({
    key: reader.readString(),
    value: readValue(reader),
  }));
  return entries?.filter(({ value }) => value > 0).map(({ key }) => key) ?? [];
}

export function readPlayerFile(filePath: string): Promise<PlayerData> {
  return readSaveFile(filePath, 'PalWorldPlayerSaveGame', (root) => {
    const saveData = root.getStruct('SaveData');
    const recordData = saveData.findStruct('RecordData');
    return {
      containerIds: compact([
        saveData.findStruct('OtomoCharacterContainerId')?.findGuid('ID'),
        saveData.findStruct('PalStorageContainerId')?.findGuid('ID'),
      ]),
      capturedIds: readPositiveKeys(recordData, 'PalCaptureCount', readCount),
      technologyIds: saveData.readStringArray('UnlockedRecipeTechnologyNames'),
      towerBossKeys: readPositiveKeys(recordData, 'TowerBossDefeatFlag', readFlag),
      towerDefeatKeys: readPositiveKeys(recordData, 'TowerBossDefeatCount', readCount),
      fieldBossKeys: readPositiveKeys(recordData, 'NormalBossDefeatFlag', readFlag),
    };
  });
}

function readStorageSlot(slot: PropertyList): Character | undefined {
  const saveParameter = slot.getStruct('SaveParameter');
  const isEmpty = readCharacterId(saveParameter) === EMPTY_CHARACTER_ID;
  return isEmpty ? undefined : readCharacter(saveParameter);
}

/** Returns the occupied slots. Their `containerId` is stale, and must not be matched to a base. */
export function readDimensionalStorageFile(filePath: string): Promise<Character[]> {
  return readSaveFile(filePath, 'PalDimensionPalStorageSaveGame', (root) =>
    compact(root.readStructArray('SaveParameterArray', readStorageSlot)),
  );
}
