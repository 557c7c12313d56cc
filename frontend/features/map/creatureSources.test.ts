import { uniq } from 'es-toolkit';

import { bundledPack as pack } from '../../data/bundledPack';
import { getAllSpecies } from '../../data/species';
import { hasParentPairs, listCreatureMarkers, listSpawnMapIds } from './creatureSources';
import { findSpawnAreaPath } from './spawns';

it('finds 261 species in the overworld', () => {
  const species = getAllSpecies(pack).filter(({ id }) => listSpawnMapIds(pack, id).length > 0);

  expect(species).toHaveLength(261);
});

it('has a spawn area on exactly the maps where a species spawns', () => {
  for (const { id } of getAllSpecies(pack)) {
    const maps = pack.getTable('maps').filter((map) => findSpawnAreaPath(map, id, 'night'));

    expect([id, maps.map((map) => map.id)]).toEqual([id, listSpawnMapIds(pack, id)]);
  }
});

it('draws no dungeon markers over spawn areas', () => {
  expect(listCreatureMarkers(pack, 'SheepBall')).toEqual([]);
});

it('draws the dungeons of a species that lives only there', () => {
  const markers = listCreatureMarkers(pack, 'Bastet');

  expect(uniq(markers.map((marker) => marker.type))).toEqual(['dungeon']);
});

it('offers breeding for every species that has parents', () => {
  const species = getAllSpecies(pack).filter((candidate) => !hasParentPairs(pack, candidate));

  expect(species.map(({ id }) => id).sort()).toEqual([
    'ChickenPal_Gold',
    'KingWhale',
    'PlantSlime_Flower',
    'WorldTreeDragon',
  ]);
});
