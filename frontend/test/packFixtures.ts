import type { Language } from '../constants/languages';
import { bundledPack } from '../data/bundledPack';
import type { PackSource } from '../data/packSource';
import type { Creature } from '../data/schema/creature';
import type { PackTables, TextTable } from '../data/schema/pack';

export function createCreature(fields: Partial<Creature> & { id: string }): Creature {
  return {
    number: 1,
    isBoss: false,
    nameKey: fields.id,
    elements: ['Normal'],
    rarity: 1,
    size: 'M',
    stats: { hp: 100, atk: 100, def: 100, speed: 500 },
    work: {},
    food: 1,
    isNocturnal: false,
    drops: [],
    breedRank: 100,
    maleProbability: 50,
    activeSkills: [],
    passiveIds: [],
    partnerSkillId: 'PartnerSkill',
    ...fields,
  };
}

/** Returns the bundled pack with some tables or languages replaced. */
export function createPack(
  tables: Partial<PackTables>,
  locales: Partial<Record<Language, TextTable>> = {},
): PackSource {
  return {
    getTable: (name) => tables[name] ?? bundledPack.getTable(name),
    getTextTable: (language) => locales[language] ?? bundledPack.getTextTable(language),
  };
}
