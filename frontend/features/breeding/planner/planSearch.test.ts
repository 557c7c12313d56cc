import { meanBy, range } from 'es-toolkit';

import {
  breedingTable,
  createIndividual,
  createRandomSource,
  generateRoster,
  listCarriedPassiveIds,
  passiveRules,
  runToCompletion,
} from '../../../test/breedingFixtures';
import { simulatePlan } from '../../../test/simulatePlan';
import type { Individual, Ivs } from '../../roster/individual';
import { isChainOutdated } from '../savedChain';
import { getTotalEggCount, type PlanStep, planStepSchema } from './plan';
import { searchPlan } from './planSearch';

function createSearch(
  roster: Individual[],
  targetId: string,
  passiveIds: string[],
  minIvs: Ivs = {},
) {
  return searchPlan({
    breedingTable,
    rules: passiveRules,
    roster,
    targetId,
    goal: { passiveIds, minIvs },
  });
}

function findResult(...searchArguments: Parameters<typeof createSearch>) {
  return runToCompletion(createSearch(...searchArguments));
}

function findSteps(...searchArguments: Parameters<typeof createSearch>) {
  const result = findResult(...searchArguments);
  if (result.kind !== 'plan') {
    throw new Error(`expected a plan, received "${result.kind}"`);
  }
  return result.steps;
}

function listUsedIndividuals(steps: PlanStep[]) {
  return steps
    .flatMap(({ sourceA, sourceB }) => [sourceA, sourceB])
    .flatMap((source) => (source.kind === 'roster' ? [source.individual] : []));
}

describe('without a plan', () => {
  it('names the passives that nobody carries', () => {
    const roster = [createIndividual('SheepBall', 'male', ['A'])];

    expect(findResult(roster, 'Anubis', ['A', 'B'])).toEqual({
      kind: 'missingPassives',
      passiveIds: ['B'],
    });
  });

  it('ignores a carrier whose species the pack lacks', () => {
    const roster = [createIndividual('Removed', 'male', ['A'])];

    expect(findResult(roster, 'Anubis', ['A']).kind).toBe('missingPassives');
  });

  it('points to an individual that already meets the goal', () => {
    const individual = createIndividual('Anubis', 'male', ['A', 'Extra'], { atk: 90 });

    expect(findResult([individual], 'Anubis', ['A'], { atk: 90 })).toEqual({
      kind: 'alreadyOwned',
      individual,
    });
  });

  it('finds no route from a roster of one gender', () => {
    const roster = [
      createIndividual('Anubis', 'male', ['A']),
      createIndividual('Anubis', 'male', ['B']),
    ];

    expect(findResult(roster, 'Anubis', ['A', 'B']).kind).toBe('unreachable');
  });

  it('finds no route from another species to a self-only target', () => {
    const roster = [
      createIndividual('JetDragon', 'male'),
      createIndividual('JetDragon', 'female'),
      createIndividual('Anubis', 'male', ['A']),
    ];

    expect(findResult(roster, 'JetDragon', ['A']).kind).toBe('unreachable');
  });

  it('reports a target that has no parents', () => {
    expect(findResult([], 'KingWhale', ['A']).kind).toBe('noParents');
  });
});

describe('the cost of a plan', () => {
  it('is 10 eggs, and 22 for 90% certainty, for four passives from a pool of four', () => {
    const roster = [
      createIndividual('Anubis', 'male', ['A', 'B']),
      createIndividual('Anubis', 'female', ['C', 'D']),
    ];

    expect(findSteps(roster, 'Anubis', ['A', 'B', 'C', 'D'])).toMatchObject([
      { expectedEggCount: expect.closeTo(10), p90EggCount: 22 },
    ]);
  });

  it('counts an extra passive of both parents once', () => {
    const roster = [
      createIndividual('Anubis', 'male', ['A', 'Extra']),
      createIndividual('Anubis', 'female', ['B', 'Extra']),
    ];

    expect(getTotalEggCount(findSteps(roster, 'Anubis', ['A', 'B']))).toBeCloseTo(2.5);
  });

  it('includes the chance of inheriting an IV', () => {
    const roster = [
      createIndividual('SheepBall', 'male', [], { atk: 95 }),
      createIndividual('ChickenPal', 'female'),
    ];

    expect(getTotalEggCount(findSteps(roster, 'Ganesha', [], { atk: 90 }))).toBeCloseTo(1818 / 593);
  });

  it('relies on a new roll for an IV that nobody has', () => {
    const roster = [
      createIndividual('SheepBall', 'male'),
      createIndividual('ChickenPal', 'female'),
    ];

    expect(getTotalEggCount(findSteps(roster, 'Ganesha', [], { atk: 90 }))).toBeCloseTo(1818 / 88);
  });
});

describe('the choice of route', () => {
  it('prefers the individual with fewer extra passives', () => {
    const dilutedMale = createIndividual('Anubis', 'male', ['A', 'X', 'Y']);
    const cleanMale = createIndividual('Anubis', 'male', ['A']);
    const female = createIndividual('Anubis', 'female', ['B']);

    const steps = findSteps([dilutedMale, cleanMale, female], 'Anubis', ['A', 'B']);

    expect(listUsedIndividuals(steps)).toEqual([cleanMale, female]);
  });

  it('breeds out extra passives instead of hatching 700 eggs from one pair', () => {
    const roster = [
      createIndividual('SheepBall', 'male', ['A', 'B', 'W', 'X']),
      createIndividual('SheepBall', 'female', ['C', 'D', 'Y', 'Z']),
      createIndividual('SheepBall', 'male'),
      createIndividual('SheepBall', 'female'),
    ];

    expect(getTotalEggCount(findSteps(roster, 'SheepBall', ['A', 'B', 'C', 'D']))).toBeLessThan(
      120,
    );
  });

  it('stays under 200 eggs for a small roster whose only male has three extra passives', () => {
    const roster = [
      createIndividual('PlantSlime_Flower', 'female', ['P', 'W', 'X']),
      createIndividual('Alpaca', 'female', ['A', 'S', 'T', 'U']),
      createIndividual('Serpent', 'male', ['B', 'P', 'Q', 'R']),
      createIndividual('NegativeKoala', 'female', ['C', 'V']),
    ];

    const steps = findSteps(roster, 'StuffedShark', ['A', 'B', 'C']);

    expect(getTotalEggCount(steps)).toBeLessThan(200);
  });

  it.each([
    ['CatMage_Fire', 'FoxMage', 'CatMage'],
    ['FoxMage_Dark', 'CatMage', 'FoxMage'],
  ])('breeds %s from a male %s and a female %s', (targetId, fatherId, motherId) => {
    const roster = ['CatMage', 'FoxMage'].flatMap((id) => [
      createIndividual(id, 'male', ['A']),
      createIndividual(id, 'female', ['A']),
    ]);

    expect(listUsedIndividuals(findSteps(roster, targetId, ['A']))).toMatchObject([
      { creatureId: fatherId, gender: 'male' },
      { creatureId: motherId, gender: 'female' },
    ]);
  });

  it('breeds a parent of the gender that the roster lacks', () => {
    const roster = [
      createIndividual('LazyDragon', 'male', ['A']),
      createIndividual('ElecCat', 'male'),
      createIndividual('SheepBall', 'female'),
    ];

    const steps = findSteps(roster, 'LazyDragon_Electric', ['A']);

    expect(steps.at(-2)?.keep.gender).toBe('female');
  });

  it('finds a route on which both parents inherit the same passive', () => {
    const roster = [
      createIndividual('JetDragon', 'male', ['A']),
      createIndividual('ChickenPal', 'female', ['A']),
    ];

    expect(findResult(roster, 'CaptainPenguin_Black', ['A']).kind).toBe('plan');
  });

  it('falls back to the thorough search when the fast one finds no route to a large goal', () => {
    const passiveIds = ['A', 'B', 'C'];
    const roster = [
      createIndividual('JetDragon', 'male', passiveIds),
      createIndividual('ChickenPal', 'female', passiveIds),
    ];
    const minIvs = { hp: 90, atk: 90, def: 90 };

    expect(findResult(roster, 'CaptainPenguin_Black', passiveIds, minIvs).kind).toBe('plan');
  });
});

describe.each([
  { rosterSize: 12, targetId: 'Serpent', passiveCount: 4, minIvs: {} },
  { rosterSize: 100, targetId: 'Anubis', passiveCount: 4, minIvs: {} },
  { rosterSize: 100, targetId: 'CatMage_Fire', passiveCount: 3, minIvs: {} },
  { rosterSize: 200, targetId: 'Suzaku', passiveCount: 3, minIvs: { hp: 80, atk: 90 } },
  { rosterSize: 5000, targetId: 'LazyDragon_Electric', passiveCount: 4, minIvs: {} },
])(
  'a plan for $targetId from $rosterSize individuals',
  ({ rosterSize, targetId, passiveCount, minIvs }) => {
    const roster = generateRoster(createRandomSource(3), rosterSize);
    const passiveIds = listCarriedPassiveIds(roster, passiveCount);
    let steps: PlanStep[];

    beforeAll(() => {
      steps = findSteps(roster, targetId, passiveIds, minIvs);
    });

    it('ends with the target and the whole goal', () => {
      expect(steps.at(-1)).toMatchObject({ child: targetId, keep: { passiveIds, minIvs } });
    });

    it('follows the breeding table', () => {
      expect(isChainOutdated(breedingTable, steps)).toBe(false);
    });

    it('survives storage as JSON', () => {
      expect(planStepSchema.array().parse(JSON.parse(JSON.stringify(steps)))).toEqual(steps);
    });

    it('takes its expected eggs, within 10%, in a simulation', () => {
      const random = createRandomSource(4);

      const meanEggCount = meanBy(range(1500), () => simulatePlan(random, steps));

      expect(Math.abs(meanEggCount / getTotalEggCount(steps) - 1)).toBeLessThan(0.1);
    });
  },
);

it('reports progress that never decreases', () => {
  const roster = generateRoster(createRandomSource(3), 100);

  const progressValues = [...createSearch(roster, 'Anubis', listCarriedPassiveIds(roster, 2))];

  expect(progressValues).toEqual([...progressValues].sort((first, second) => first - second));
  expect(progressValues.at(-1)).toBe(1);
});
