import { MAP_IDS, type MapId } from '../../constants/game';
import type { PackSource } from '../../data/packSource';
import { getRecord } from '../../data/records';
import type { Creature } from '../../data/schema/creature';
import type { Marker } from '../../data/schema/map';
import { getSpeciesId } from '../../data/species';
import { listMarkersOfType } from './markers';
import { listCreatureSpawns } from './spawns';

function listBossMarkers(pack: PackSource, speciesId: string): Marker[] {
  const isOfSpecies = (bossId: string): boolean =>
    getSpeciesId(getRecord(pack, 'creatures', bossId)) === speciesId;

  return pack
    .getTable('encounters')
    .filter((encounter) =>
      [encounter.bossCreatureId, ...encounter.additionalCreatureIds].some(isOfSpecies),
    )
    .map((encounter) => getRecord(pack, 'markers', encounter.markerId));
}

function listDungeonMarkers(pack: PackSource, speciesId: string): Marker[] {
  const isOfSpecies = (entry: { creatureId: string }): boolean => entry.creatureId === speciesId;

  return pack
    .getTable('dungeons')
    .filter(({ creatures, bosses }) => creatures.some(isOfSpecies) || bosses.some(isOfSpecies))
    .map((dungeon) => getRecord(pack, 'markers', dungeon.markerId));
}

function listMerchantMarkers(pack: PackSource, speciesId: string): Marker[] {
  const shops = pack
    .getTable('shops')
    .filter((shop) => shop.kind === 'palShop' && shop.creatureIds.includes(speciesId));
  return listMarkersOfType(pack, 'merchant').filter((marker) =>
    shops.some((shop) => shop.id === marker.refId),
  );
}

/** Returns the boss fights, dungeons and merchants that have the species, on all maps. */
export function listSourceMarkers(pack: PackSource, speciesId: string): Marker[] {
  return [
    ...listBossMarkers(pack, speciesId),
    ...listDungeonMarkers(pack, speciesId),
    ...listMerchantMarkers(pack, speciesId),
  ];
}

/** Returns the maps on which the species spawns in the overworld, Palpagos first. */
export function listSpawnMapIds(pack: PackSource, speciesId: string): MapId[] {
  const spawns = listCreatureSpawns(pack.getTable('spawners'), speciesId, 'night');
  return MAP_IDS.filter((mapId) => spawns.some(({ spawner }) => spawner.mapId === mapId));
}

/** Dungeons and merchants would cover the spawn areas, so they are drawn only if there are none. */
export function listCreatureMarkers(pack: PackSource, speciesId: string): Marker[] {
  const hasSpawnAreas = listSpawnMapIds(pack, speciesId).length > 0;
  return hasSpawnAreas ? listBossMarkers(pack, speciesId) : listSourceMarkers(pack, speciesId);
}

export function hasParentPairs(pack: PackSource, species: Creature): boolean {
  const isRankCandidate = species.isRankCandidate ?? species.variantOf === undefined;
  return isRankCandidate || pack.getTable('breedCombos').some(({ child }) => child === species.id);
}
