import { randomUUID } from 'node:crypto';

import { mapValues, sortBy } from 'es-toolkit';

import { MAX_STORED_VALUE_BYTES } from '../../../config/limits';
import { bundledPack } from '../../../data/bundledPack';
import { getAllSpecies } from '../../../data/species';
import {
  createBasesState,
  createCatchProgress,
  getQuantitiesByName,
} from '../../../test/baseFixtures';
import { EMPTY_PROGRESS } from '../../progress/progress';
import { type Individual, MAX_ROSTER_SIZE } from '../../roster/individual';
import { applyWorldName, EMPTY_BASES_STATE } from '../basesState';
import type { SummaryIndividual, SummaryWorld } from '../saveSummary';
import { applyImportPlan } from './applyImportPlan';
import { createImportPlan, type ImportTarget } from './importPlan';
import { resolveSummary } from './resolveSummary';

const MALE_BOAR: SummaryIndividual = { creatureId: 'Boar', gender: 'male' };

function importWorlds(worlds: Partial<SummaryWorld>[], existingData?: Partial<ImportTarget>) {
  const summary = { worlds: worlds.map((world) => ({ name: 'Isle', bases: [], ...world })) };
  const target = {
    basesState: EMPTY_BASES_STATE,
    progress: EMPTY_PROGRESS,
    individuals: [],
    ...existingData,
  };
  const plan = createImportPlan(resolveSummary(bundledPack, summary, 'Unnamed'), target);
  return { plan, ...applyImportPlan(target, plan, randomUUID) };
}

function createFarmWorld(...creatures: string[]) {
  return { bases: [{ name: 'Farm', creatures }] };
}

function getCatchCounts({ progress }: ImportTarget) {
  return mapValues(progress.creature, ({ count }) => count);
}

function listWorldNames({ basesState }: ImportTarget) {
  return basesState.worlds.map(({ name }) => name);
}

describe('ids and names', () => {
  it.each(['sheepball', ' Sheep Ball ', 'BOSS_SheepBall', 'Boss_SHEEPBALL'])(
    'reads "%s" as SheepBall',
    (id) => {
      expect(getCatchCounts(importWorlds([createFarmWorld(id)]))).toEqual({ SheepBall: 1 });
    },
  );

  it('skips and counts unknown ids', () => {
    const result = importWorlds([createFarmWorld('Boar', 'SalesPerson', 'GYM_Horus', '__proto__')]);

    expect(getQuantitiesByName(result.basesState)).toEqual({ Isle: { Farm: { Boar: 1 } } });
    expect(result.plan.unknownIdCount).toBe(3);
  });

  it.each([
    ['keeps a non-Latin name', 'パルの島 🏝️', 'パルの島 🏝️'],
    ['collapses white space', ' My \n Isle ', 'My Isle'],
    ['replaces a blank name', '  ', 'Unnamed'],
    ['removes an unpaired surrogate', 'Isle\ud83d', 'Isle'],
    ['truncates a long name', 'x'.repeat(500), 'x'.repeat(60)],
  ])('%s', (_description, name, expectedName) => {
    expect(listWorldNames(importWorlds([{ name }]))).toEqual([expectedName]);
  });
});

describe('catch counts', () => {
  it('raises a count to the total across the bases of a world', () => {
    const bases = [
      { name: 'Farm', creatures: ['Boar', 'Boar'] },
      { name: 'Mine', creatures: ['Boar'] },
    ];

    expect(getCatchCounts(importWorlds([{ bases }]))).toEqual({ Boar: 3 });
  });

  it('uses the highest total of several worlds, not their sum', () => {
    const result = importWorlds([createFarmWorld('Boar', 'Boar'), createFarmWorld('Boar')]);

    expect(getCatchCounts(result)).toEqual({ Boar: 2 });
  });

  it('never lowers a count', () => {
    const progress = createCatchProgress({ Boar: 9, Anubis: 1 });

    const result = importWorlds([createFarmWorld('Boar')], { progress });

    expect(getCatchCounts(result)).toEqual({ Boar: 9, Anubis: 1 });
  });

  it('does not count a worker again as an individual', () => {
    const world = { ...createFarmWorld('Boar'), individuals: [MALE_BOAR, MALE_BOAR] };

    expect(getCatchCounts(importWorlds([world]))).toEqual({ Boar: 2 });
  });

  it('counts a captured species once', () => {
    const result = importWorlds([{ capturedSpecies: ['Boar', 'BOSS_Boar'] }]);

    expect(getCatchCounts(result)).toEqual({ Boar: 1 });
  });
});

describe('world matching', () => {
  it('replaces the bases of the world with the same name and no other', () => {
    const basesState = createBasesState({ ISLE: { Old: { Anubis: 1 } }, Server: { Mine: {} } });

    const result = importWorlds([createFarmWorld('Boar')], { basesState });

    expect(getQuantitiesByName(result.basesState)).toEqual({
      ISLE: { Farm: { Boar: 1 } },
      Server: { Mine: {} },
    });
  });

  it('matches a world that was renamed after its import', () => {
    const firstImport = importWorlds([{}], { basesState: createBasesState({ Isle: {} }) });
    const basesState = applyWorldName(firstImport.basesState, 'Isle', 'Renamed');

    expect(listWorldNames(importWorlds([{}], { basesState }))).toEqual(['Renamed']);
  });

  it('matches by saveId when the name has changed in the game', () => {
    const firstImport = importWorlds([{ saveId: 'A' }]);

    const result = importWorlds([{ saveId: 'A', name: 'Other' }], firstImport);

    expect(listWorldNames(result)).toEqual(['Isle']);
  });

  it('keeps worlds with the same name and different saveIds apart', () => {
    const firstImport = importWorlds([{ saveId: 'A' }]);

    expect(listWorldNames(importWorlds([{ saveId: 'B' }], firstImport))).toEqual(['Isle', 'Isle']);
  });

  it('matches each world once when a summary repeats a name', () => {
    const worlds = [createFarmWorld('Boar'), createFarmWorld('Boar')];
    const firstImport = importWorlds(worlds);

    const { plan } = importWorlds(worlds, firstImport);

    expect(plan.worlds.map((world) => world.replacedWorld)).toEqual(firstImport.basesState.worlds);
  });
});

describe('tracker', () => {
  it('marks a boss beaten by its saveKey', () => {
    const { progress } = importWorlds([{ beatenBosses: ['boss_battle_name_grassboss'] }]);

    expect(progress.boss).toMatchObject({ 'tower:GrassBoss': { done: true } });
  });

  it('marks both encounters that share a saveKey', () => {
    const { plan } = importWorlds([{ beatenBosses: ['remainsIsland_1_GrassGolem_FBOSS'] }]);

    expect(plan.newEncounterIds).toHaveLength(2);
  });

  it('unlocks a technology', () => {
    const { progress } = importWorlds([{ technologies: ['WORKBENCH'] }]);

    expect(progress.tech).toMatchObject({ Workbench: { done: true } });
  });

  it('keeps progress that a later summary omits', () => {
    const firstImport = importWorlds([{ technologies: ['Workbench'] }]);

    const { progress } = importWorlds([{ technologies: [] }], firstImport);

    expect(progress.tech).toMatchObject({ Workbench: { done: true } });
  });
});

describe('roster', () => {
  it('stores an individual with its world and known passives', () => {
    const individual = {
      ...MALE_BOAR,
      passiveIds: ['craftspeed_up2', 'Unknown'],
      ivs: { hp: 80 },
      level: 12,
    };
    const basesState = createBasesState({ Isle: {} });

    const { individuals } = importWorlds([{ individuals: [individual] }], { basesState });

    expect(individuals).toMatchObject([
      { ...individual, passiveIds: ['CraftSpeed_up2'], worldId: 'Isle' },
    ]);
  });

  it('counts an individual without a gender as caught only', () => {
    const result = importWorlds([{ individuals: [{ creatureId: 'Boar' }] }]);

    expect(getCatchCounts(result)).toEqual({ Boar: 1 });
    expect(result.individuals).toEqual([]);
  });

  it('replaces only the individuals that were imported from the same world', () => {
    const manual: Individual = { id: '1', creatureId: 'Anubis', gender: 'male', passiveIds: [] };
    const basesState = createBasesState({ Isle: {}, Server: {} });
    const individuals = [
      manual,
      { ...manual, id: '2', creatureId: 'PinkCat', worldId: 'Server' },
      { ...manual, id: '3', creatureId: 'SheepBall', worldId: 'Isle' },
    ];

    const result = importWorlds([{ individuals: [MALE_BOAR] }], { basesState, individuals });

    expect(result.individuals.map(({ creatureId }) => creatureId)).toEqual([
      'Anubis',
      'PinkCat',
      'Boar',
    ]);
  });

  it('keeps imported individuals when a later summary has no individuals field', () => {
    const firstImport = importWorlds([{ individuals: [MALE_BOAR] }]);

    expect(importWorlds([{}], firstImport).individuals).toHaveLength(1);
  });

  it('fits a full roster with the longest ids into one stored value', () => {
    const listIdsByLength = (records: readonly { id: string }[]) =>
      sortBy(records, [({ id }) => -id.length]).map(({ id }) => id);
    const passives = bundledPack.getTable('skills').filter(({ kind }) => kind === 'passive');
    const largestIndividual = {
      creatureId: listIdsByLength(getAllSpecies(bundledPack))[0],
      gender: 'female',
      passiveIds: listIdsByLength(passives).slice(0, 5),
      ivs: { hp: 100, atk: 100, def: 100 },
      level: 255,
    };

    const { individuals } = importWorlds([
      { individuals: Array(MAX_ROSTER_SIZE).fill(largestIndividual) },
    ]);

    const storedText = JSON.stringify({ version: 1, state: { individuals } });
    expect(individuals).toHaveLength(5000);
    expect(Buffer.byteLength(storedText)).toBeLessThan(MAX_STORED_VALUE_BYTES);
  });
});
