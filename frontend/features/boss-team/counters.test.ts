import type { Encounter } from '../../data/schema/encounter';
import { createCatchProgress } from '../../test/baseFixtures';
import { createCreature, createPack } from '../../test/packFixtures';
import { type Counter, listMissingCounters, suggestTeam } from './counters';

const HIGH_STATS = { hp: 150, atk: 150, def: 150, speed: 500 };

const pack = createPack({
  creatures: [
    createCreature({ id: 'FireBoss', isBoss: true, elements: ['Fire'] }),
    createCreature({ id: 'EarthBoss', isBoss: true, elements: ['Earth'] }),
    createCreature({ id: 'Leaf', elements: ['Leaf'], minWildLevel: 1 }),
    createCreature({ id: 'Neutral', stats: HIGH_STATS, minWildLevel: 1 }),
    createCreature({ id: 'Water', elements: ['Water'], minWildLevel: 5 }),
    createCreature({ id: 'StrongWater', elements: ['Water'], stats: HIGH_STATS, minWildLevel: 60 }),
    createCreature({ id: 'NonWildWater', elements: ['Water'] }),
  ],
});

const ENCOUNTER: Encounter = {
  id: 'tower:Fire',
  kind: 'tower',
  nameKey: 'FireBoss',
  bossCreatureId: 'FireBoss',
  additionalCreatureIds: [],
  level: 20,
  markerId: 'tower:Fire',
  saveKey: 'Fire',
};

function listSpeciesIds(counters: Counter[]) {
  return counters.map(({ species }) => species.id);
}

describe('suggestTeam', () => {
  function suggestIds(catchCounts: Record<string, number>, encounter = ENCOUNTER) {
    return listSpeciesIds(suggestTeam(pack, encounter, createCatchProgress(catchCounts).creature));
  }

  it('ranks element advantage above stats', () => {
    expect(suggestIds({ Leaf: 1, Neutral: 1, Water: 1 })).toEqual(['Water', 'Neutral', 'Leaf']);
  });

  it('ranks equal matchups by stats', () => {
    expect(suggestIds({ Water: 1, StrongWater: 1 })).toEqual(['StrongWater', 'Water']);
  });

  it('repeats a species up to its catch count until the team has 5 members', () => {
    expect(suggestIds({ Water: 2, Neutral: 9 })).toEqual([
      'Water',
      'Water',
      'Neutral',
      'Neutral',
      'Neutral',
    ]);
  });

  it('is empty when nothing is caught', () => {
    expect(suggestIds({ Water: 0 })).toEqual([]);
  });

  it('averages the matchups of a fight with several bosses', () => {
    const encounter = { ...ENCOUNTER, additionalCreatureIds: ['EarthBoss'] };

    expect(suggestIds({ Leaf: 1, Neutral: 1 }, encounter)).toEqual(['Leaf', 'Neutral']);
  });
});

describe('listMissingCounters', () => {
  it('lists wild counters, first those within the level of the encounter', () => {
    expect(listSpeciesIds(listMissingCounters(pack, ENCOUNTER, {}))).toEqual([
      'Water',
      'StrongWater',
    ]);
  });

  it('orders counters above the level of the encounter by wild level', () => {
    const encounter = { ...ENCOUNTER, level: 2 };

    expect(listSpeciesIds(listMissingCounters(pack, encounter, {}))).toEqual([
      'Water',
      'StrongWater',
    ]);
  });

  it('omits caught species', () => {
    const catchRecords = createCatchProgress({ Water: 1 }).creature;

    expect(listSpeciesIds(listMissingCounters(pack, ENCOUNTER, catchRecords))).toEqual([
      'StrongWater',
    ]);
  });
});
