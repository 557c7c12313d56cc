import { WORK_TYPES } from '../../constants/game';
import { bundledPack } from '../../data/bundledPack';
import type { Creature } from '../../data/schema/creature';
import { createBasesState } from '../../test/baseFixtures';
import { createCreature } from '../../test/packFixtures';
import { analyzeBase, listBaseWarnings, listWorkerGroups, suggestWorkers } from './workCoverage';

it('hides an assignment whose species the pack lacks', () => {
  const { assignments } = createBasesState({ Isle: { Farm: { Removed: 1, Boar: 2 } } });

  const groups = listWorkerGroups(bundledPack, assignments, 'Farm');

  expect(groups).toMatchObject([{ creature: { id: 'Boar' }, qty: 2 }]);
});

describe('analyzeBase', () => {
  const analysis = analyzeBase([
    { creature: createCreature({ id: 'A', work: { Mining: 1 }, food: 2 }), qty: 3 },
    { creature: createCreature({ id: 'B', work: { Mining: 4 }, food: 5 }), qty: 1 },
    { creature: createCreature({ id: 'C', work: { Cool: 6 }, food: 1 }), qty: 1 },
  ]);

  it('gives the worker count, total level and best level of a work type', () => {
    expect(analysis.coverage).toContainEqual({
      workType: 'Mining',
      workerCount: 4,
      totalLevel: 7,
      bestLevel: 4,
    });
  });

  it('reports all 12 work types', () => {
    expect(analysis.coverage).toHaveLength(12);
  });

  it('sums the food of every worker', () => {
    expect(analysis.food).toBe(12);
  });
});

describe('listBaseWarnings', () => {
  const allWork = Object.fromEntries(WORK_TYPES.map((workType) => [workType, 1]));

  function listWarnings(work: Creature['work'], qty = 1) {
    return listBaseWarnings(
      analyzeBase([{ creature: createCreature({ id: 'A', work }), qty }]),
      30,
    );
  }

  it('has no warning for full coverage at the worker limit', () => {
    expect(listWarnings(allWork, 30)).toEqual([]);
  });

  it('has no warning for a base without workers', () => {
    expect(listBaseWarnings(analyzeBase([]), 30)).toEqual([]);
  });

  it('warns above the worker limit', () => {
    expect(listWarnings(allWork, 31)).toEqual(['tooManyWorkers']);
  });

  it('warns of uncovered work', () => {
    expect(listWarnings({ Mining: 1 })).toEqual(['uncoveredWork']);
  });

  it('warns of planting without watering', () => {
    expect(listWarnings({ Seeding: 1, Collection: 1 })).toEqual([
      'plantingWithoutWatering',
      'uncoveredWork',
    ]);
  });

  it('warns of planting without gathering', () => {
    expect(listWarnings({ Seeding: 1, Watering: 1 })).toEqual([
      'plantingWithoutGathering',
      'uncoveredWork',
    ]);
  });
});

describe('suggestWorkers', () => {
  function suggestMinerIds(creatures: Creature[]) {
    return suggestWorkers(creatures, 'Mining', ['Mining', 'Cool']).map(({ id }) => id);
  }

  it('returns the two creatures with the highest level', () => {
    const creatures = [1, 3, 2].map((level) =>
      createCreature({ id: `Level${level}`, work: { Mining: level } }),
    );

    expect(suggestMinerIds(creatures)).toEqual(['Level3', 'Level2']);
  });

  it('prefers the creature that fills more gaps when levels are equal', () => {
    const creatures = [
      createCreature({ id: 'OneGap', work: { Mining: 1, Transport: 1 } }),
      createCreature({ id: 'TwoGaps', work: { Mining: 1, Cool: 1 } }),
    ];

    expect(suggestMinerIds(creatures)).toEqual(['TwoGaps', 'OneGap']);
  });

  it('omits a creature that lacks the work type', () => {
    expect(suggestMinerIds([createCreature({ id: 'A', work: { Cool: 5 } })])).toEqual([]);
  });
});
