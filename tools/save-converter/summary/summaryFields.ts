import type {
  SummaryBase,
  SummaryIndividual,
  SummaryWorld,
} from '@hatchlore/frontend/features/bases/saveSummary';
import { MAX_IV, MAX_PASSIVE_COUNT } from '@hatchlore/frontend/features/roster/individual';
import { clamp, compact, mapValues } from 'es-toolkit';

import type { Character } from '../world/character';
import type { Base } from '../world/levelFile';
import type { PlayerData } from '../world/playerFile';
import { getBaseName } from './names';
import {
  findBossKey,
  findPassiveId,
  findSpeciesId,
  findTechnologyId,
  resolvePackIds,
} from './packIds';

const TOWER_KEY_PREFIX = 'BOSS_BATTLE_NAME_';
const DIFFICULTY_SUFFIX = /_(Normal|Hard)$/i;

export type PlayerFields = Pick<
  SummaryWorld,
  'individuals' | 'capturedSpecies' | 'beatenBosses' | 'technologies'
>;

/** A worker that is no species, such as a human, keeps its stored id for the app to count. */
export function summarizeBases(
  bases: readonly Base[],
  characters: readonly Character[],
): SummaryBase[] {
  return bases.map((base, baseIndex) => ({
    name: getBaseName(base.name, baseIndex),
    creatures: characters
      .filter(({ containerId }) => containerId === base.workerContainerId)
      .map(({ characterId }) => findSpeciesId(characterId) ?? characterId),
  }));
}

/** Clamps the values of an edited save. Returns undefined for a character that is no species. */
function summarizeIndividual(character: Character): SummaryIndividual | undefined {
  const creatureId = findSpeciesId(character.characterId);
  if (creatureId === undefined) {
    return undefined;
  }
  return {
    creatureId,
    gender: character.gender,
    passiveIds: resolvePackIds(character.passiveIds, findPassiveId).slice(0, MAX_PASSIVE_COUNT),
    ivs: mapValues(character.ivs, (iv) => clamp(iv, 0, MAX_IV)),
    level: Math.max(character.level, 1),
  };
}

export function summarizePlayer(
  playerData: PlayerData,
  ownedCharacters: readonly Character[],
): PlayerFields {
  const bossKeys = [
    ...playerData.towerBossKeys,
    ...playerData.towerDefeatKeys.map(
      (key) => TOWER_KEY_PREFIX + key.replace(DIFFICULTY_SUFFIX, ''),
    ),
    ...playerData.fieldBossKeys,
  ];
  return {
    individuals: compact(ownedCharacters.map(summarizeIndividual)),
    capturedSpecies: resolvePackIds(playerData.capturedIds, findSpeciesId),
    beatenBosses: resolvePackIds(bossKeys, findBossKey),
    technologies: resolvePackIds(playerData.technologyIds, findTechnologyId),
  };
}
