import { compact, sortBy } from 'es-toolkit';

import { type ElementType, SKILL_KINDS, type SkillKind } from '../../constants/game';
import { type GameTexts, getElementNameKey } from '../../data/gameTexts';
import { sortByName } from '../../data/nameOrder';
import { searchByName } from '../../data/nameSearch';
import type { Effect, Skill } from '../../data/schema/skill';
import { normalizeSearchText } from '../../utils/normalizeSearchText';
import { getEffectLabel, type WordingContext } from './effectText';
import { findPartnerSpecies } from './skillHolders';

export type SkillQuery = {
  text: string;
  kind: SkillKind | 'all';
  elements: ElementType[];
  isStrongestFirst: boolean;
};

export type SkillIndex = {
  texts: GameTexts;
  skillsByName: Skill[];
  skillsByStrength: Skill[];
  /** Normalized effect labels, and the species name of a partner skill. */
  keywordsBySkill: Map<Skill, string>;
};

export const EMPTY_SKILL_QUERY: SkillQuery = {
  text: '',
  kind: 'all',
  elements: [],
  isStrongestFirst: false,
};

function getStrength(skill: Skill): number {
  switch (skill.kind) {
    case 'active':
      return skill.power;
    case 'passive':
      return skill.rank;
    case 'partner':
      return 0;
  }
}

function createKeywordReader(context: WordingContext): (skill: Skill) => string {
  // Most effects share their label with many others, and translating one is slow.
  const keywordsByLabelId = new Map<string, string>();

  function getEffectKeyword(effect: Pick<Effect, 'type' | 'subjectKey'>): string {
    const labelId = `${effect.type} ${effect.subjectKey}`;
    const keyword =
      keywordsByLabelId.get(labelId) ?? normalizeSearchText(getEffectLabel(context, effect));
    keywordsByLabelId.set(labelId, keyword);
    return keyword;
  }

  return (skill) => {
    const species = skill.kind === 'partner' && findPartnerSpecies(context.pack, skill.id);
    const speciesKeyword = species && normalizeSearchText(context.texts.getName(species));
    // A normalized query has no line break, so it cannot match across two keywords.
    return compact([speciesKeyword, ...skill.effects.map(getEffectKeyword)]).join('\n');
  };
}

export function createSkillIndex(context: WordingContext): SkillIndex {
  const { pack, texts } = context;
  const skillsByName = sortByName(pack.getTable('skills'), texts);
  const readKeywords = createKeywordReader(context);
  return {
    texts,
    skillsByName,
    skillsByStrength: sortBy(skillsByName, [
      (skill) => SKILL_KINDS.indexOf(skill.kind),
      (skill) => -getStrength(skill),
    ]),
    keywordsBySkill: new Map(skillsByName.map((skill) => [skill, readKeywords(skill)])),
  };
}

const skillIndexByTexts = new WeakMap<GameTexts, SkillIndex>();

/** Caches the index by `context.texts`, which is replaced when the pack or language changes. */
export function getSkillIndex(context: WordingContext): SkillIndex {
  const skillIndex = skillIndexByTexts.get(context.texts) ?? createSkillIndex(context);
  skillIndexByTexts.set(context.texts, skillIndex);
  return skillIndex;
}

/** A skill also counts for an element that one of its effects boosts or resists. */
function involvesElement(skill: Skill, element: ElementType): boolean {
  const elementKey = getElementNameKey(element);
  return (
    skill.element === element ||
    skill.effects.some(
      ({ subjectKey, elements }) => subjectKey === elementKey || elements?.includes(element),
    )
  );
}

function searchSkills(index: SkillIndex, skills: Skill[], text: string): readonly Skill[] {
  const keyword = normalizeSearchText(text);
  if (keyword === '') {
    return skills;
  }
  const nameMatches = searchByName(skills, index.texts, text);
  const keywordMatches = skills.filter((skill) =>
    index.keywordsBySkill.get(skill)?.includes(keyword),
  );
  return [...new Set([...nameMatches, ...keywordMatches])];
}

/** Skills that match by name come before those that match by effect or species. */
export function querySkills(index: SkillIndex, query: SkillQuery): Skill[] {
  const { text, kind, elements, isStrongestFirst } = query;
  const skills = isStrongestFirst ? index.skillsByStrength : index.skillsByName;
  return searchSkills(index, skills, text).filter(
    (skill) =>
      (kind === 'all' || skill.kind === kind) &&
      (elements.length === 0 || elements.some((element) => involvesElement(skill, element))),
  );
}
