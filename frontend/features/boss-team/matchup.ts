import { round } from 'es-toolkit';

import type { ElementType } from '../../constants/game';
import type { PackSource } from '../../data/packSource';
import { getRecord } from '../../data/records';
import type { Creature } from '../../data/schema/creature';
import type { Encounter } from '../../data/schema/encounter';
import type { ElementChart } from '../../data/schema/rules';
import { getDamageMultiplier } from '../catalog/elementMatchups';

export type ElementMultiplier = { element: ElementType; multiplier: number };

/** One team member against one boss, assuming that each attacks with its own elements. */
export type Matchup = {
  boss: Creature;
  /** Damage dealt with each of the member's elements. */
  attack: ElementMultiplier[];
  /** Damage taken from each of the boss's elements. */
  defense: ElementMultiplier[];
  /** The highest multiplier in `attack`. */
  dealtMultiplier: number;
  /** The highest multiplier in `defense`. */
  takenMultiplier: number;
  /** Damage dealt divided by damage taken. Above 1 favours the member. */
  advantage: number;
};

export type Rating = 'strong' | 'even' | 'weak';

/** Returns every boss of a fight, the main one first. */
export function listBosses(pack: PackSource, encounter: Encounter): [Creature, ...Creature[]] {
  return [
    getRecord(pack, 'creatures', encounter.bossCreatureId),
    ...encounter.additionalCreatureIds.map((id) => getRecord(pack, 'creatures', id)),
  ];
}

function listMultipliers(
  chart: ElementChart,
  attacker: Creature,
  defender: Creature,
): ElementMultiplier[] {
  return attacker.elements.map((element) => ({
    element,
    multiplier: getDamageMultiplier(chart, element, defender.elements),
  }));
}

/** An attacker without an element deals normal damage. */
function getHighestMultiplier(entries: readonly ElementMultiplier[]): number {
  return entries.length === 0 ? 1 : Math.max(...entries.map(({ multiplier }) => multiplier));
}

export function getMatchup(chart: ElementChart, member: Creature, boss: Creature): Matchup {
  const attack = listMultipliers(chart, member, boss);
  const defense = listMultipliers(chart, boss, member);
  const dealtMultiplier = getHighestMultiplier(attack);
  const takenMultiplier = getHighestMultiplier(defense);
  // The chart's 0.66 stands for 1 / 1.5, so rounding makes equivalent matchups compare equal.
  const advantage = round(dealtMultiplier / takenMultiplier, 1);
  return { boss, attack, defense, dealtMultiplier, takenMultiplier, advantage };
}

/** `advantage` is a ratio in the member's favour, where 1 is neutral. */
export function rateAdvantage(advantage: number): Rating {
  if (advantage === 1) {
    return 'even';
  }
  return advantage > 1 ? 'strong' : 'weak';
}

/** Strong if most members are; weak if weak members outnumber strong ones. */
export function rateTeam(matchups: readonly Matchup[]): Rating {
  const strongCount = matchups.filter(({ advantage }) => advantage > 1).length;
  const weakCount = matchups.filter(({ advantage }) => advantage < 1).length;
  if (strongCount > matchups.length / 2) {
    return 'strong';
  }
  return weakCount > strongCount ? 'weak' : 'even';
}
