import { maxBy, meanBy, memoize, sortBy } from 'es-toolkit';

import type { PackSource } from '../../data/packSource';
import type { Creature } from '../../data/schema/creature';
import type { Encounter } from '../../data/schema/encounter';
import type { ElementChart } from '../../data/schema/rules';
import { getAllSpecies, getSpeciesId } from '../../data/species';
import { isColorVariant } from '../catalog/creatureFamily';
import type { CatchRecords } from '../progress/progress';
import { getMatchup, listBosses, type Matchup } from './matchup';
import { MAX_TEAM_SIZE } from './teamsState';

const MAX_MISSING_COUNTER_COUNT = 5;

type ElementScore = {
  /** The mean over the bosses of the fight. */
  advantage: number;
  /** The matchup against the boss that the species counters best. */
  bestMatchup: Matchup;
};

export type Counter = ElementScore & { species: Creature; statTotal: number };

function getElementScore(
  chart: ElementChart,
  species: Creature,
  [mainBoss, ...otherBosses]: [Creature, ...Creature[]],
): ElementScore {
  const matchups: [Matchup, ...Matchup[]] = [
    getMatchup(chart, species, mainBoss),
    ...otherBosses.map((boss) => getMatchup(chart, species, boss)),
  ];
  return {
    advantage: meanBy(matchups, ({ advantage }) => advantage),
    bestMatchup: maxBy(matchups, ({ advantage }) => advantage),
  };
}

function compareCounters(first: Counter, second: Counter): number {
  return (
    second.advantage - first.advantage ||
    second.bestMatchup.dealtMultiplier - first.bestMatchup.dealtMultiplier ||
    second.statTotal - first.statTotal
  );
}

/** Sorts by element advantage, then by damage dealt, then by the sum of HP, attack and defense. */
export function rankCounters(
  pack: PackSource,
  encounter: Encounter,
  candidates: readonly Creature[],
): Counter[] {
  const { elementChart } = pack.getTable('rules');
  const bosses = listBosses(pack, encounter);
  // Species that have the same elements have the same score.
  const getScore = memoize((species: Creature) => getElementScore(elementChart, species, bosses), {
    getCacheKey: (species) => species.elements.join(),
  });

  const counters = candidates.map((species) => {
    const { hp, atk, def } = species.stats;
    return { species, statTotal: hp + atk + def, ...getScore(species) };
  });
  return counters.sort(compareCounters);
}

/** Returns the best caught counters. A species repeats up to its catch count. */
export function suggestTeam(
  pack: PackSource,
  encounter: Encounter,
  catchRecords: CatchRecords,
): Counter[] {
  const getCatchCount = ({ id }: Creature): number => catchRecords[id]?.count ?? 0;
  const caughtSpecies = getAllSpecies(pack).filter((species) => getCatchCount(species) > 0);

  const team: Counter[] = [];
  for (const counter of rankCounters(pack, encounter, caughtSpecies).slice(0, MAX_TEAM_SIZE)) {
    const memberCount = Math.min(getCatchCount(counter.species), MAX_TEAM_SIZE - team.length);
    team.push(...Array.from({ length: memberCount }, () => counter));
  }
  return team;
}

/**
 * Returns the best wild counters that the user has not caught. Those that appear at or below the
 * encounter's level come first, because the user can catch them before the fight. The others
 * follow by wild level.
 */
export function listMissingCounters(
  pack: PackSource,
  encounter: Encounter,
  catchRecords: CatchRecords,
): Counter[] {
  const bossSpeciesIds = listBosses(pack, encounter).map(getSpeciesId);
  const candidates = getAllSpecies(pack)
    .filter((species) => species.minWildLevel !== undefined && !isColorVariant(species))
    .filter(({ id }) => !catchRecords[id]?.done && !bossSpeciesIds.includes(id));
  const counters = rankCounters(pack, encounter, candidates).filter(
    ({ advantage }) => advantage > 1,
  );
  // The sort is stable, so counters up to the encounter's level keep their rank order.
  return sortBy(counters, [
    ({ species }) => Math.max(species.minWildLevel ?? Infinity, encounter.level),
  ]).slice(0, MAX_MISSING_COUNTER_COUNT);
}
