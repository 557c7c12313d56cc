import { intersection, uniq } from 'es-toolkit';

import type { ElementType } from '../../constants/game';
import type { GameTexts } from '../../data/gameTexts';
import { findNameMatches, searchByName } from '../../data/nameSearch';
import type { PackSource } from '../../data/packSource';
import type { Encounter } from '../../data/schema/encounter';
import type { Progress } from '../progress/progress';
import { listBosses } from './matchup';

export type EncounterQuery = {
  text: string;
  kind?: Encounter['kind'];
  elements: ElementType[];
  isUnbeatenOnly: boolean;
};

export const EMPTY_ENCOUNTER_QUERY: EncounterQuery = {
  text: '',
  elements: [],
  isUnbeatenOnly: false,
};

/** Returns the elements of every boss in the fight. */
export function listEncounterElements(pack: PackSource, encounter: Encounter): ElementType[] {
  return uniq(listBosses(pack, encounter).flatMap((boss) => boss.elements));
}

/** Matches on the encounter's name come first, then matches on any of its bosses. */
function searchEncounters(pack: PackSource, texts: GameTexts, text: string): Encounter[] {
  const encounters = pack.getTable('encounters');
  const creatureMatches = findNameMatches(pack.getTable('creatures'), texts, text);
  const matchingCreatures = new Set(creatureMatches.map(({ record }) => record));
  const bossMatches = encounters.filter((encounter) =>
    listBosses(pack, encounter).some((boss) => matchingCreatures.has(boss)),
  );
  return uniq([...searchByName(encounters, texts, text), ...bossMatches]);
}

export function queryEncounters(
  pack: PackSource,
  texts: GameTexts,
  bossProgress: Progress['boss'],
  { text, kind, elements, isUnbeatenOnly }: EncounterQuery,
): Encounter[] {
  const hasSelectedElement = (encounter: Encounter): boolean =>
    intersection(listEncounterElements(pack, encounter), elements).length > 0;

  return searchEncounters(pack, texts, text)
    .filter((encounter) => kind === undefined || encounter.kind === kind)
    .filter((encounter) => !isUnbeatenOnly || !bossProgress[encounter.id]?.done)
    .filter((encounter) => elements.length === 0 || hasSelectedElement(encounter));
}
