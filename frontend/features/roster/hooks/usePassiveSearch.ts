import { useMemo } from 'react';

import type { Skill } from '../../../data/schema/skill';
import { useWordingContext } from '../../skills/hooks/useWordingContext';
import { getSkillIndex, querySkills } from '../../skills/skillQuery';
import { useKnownIndividuals } from './useKnownIndividuals';

/** Returns the passives that match `query`, strongest first. */
export function usePassiveSearch(query: string, isRosterOnly: boolean): readonly Skill[] {
  const skillIndex = getSkillIndex(useWordingContext());
  const individuals = useKnownIndividuals();
  const rosterPassiveIds = useMemo(
    () => new Set(individuals.flatMap(({ passiveIds }) => passiveIds)),
    [individuals],
  );
  const passives = querySkills(skillIndex, {
    text: query,
    kind: 'passive',
    elements: [],
    isStrongestFirst: true,
  });

  return isRosterOnly ? passives.filter(({ id }) => rosterPassiveIds.has(id)) : passives;
}
