import type { Gender } from '@hatchlore/frontend/constants/game';
import type { IvStat } from '@hatchlore/frontend/features/roster/individual';

import type { PropertyList } from '../format/PropertyList';

export const EMPTY_CHARACTER_ID = 'None';

const GENDER_BY_ENUM_VALUE = new Map<string | undefined, Gender>([
  ['EPalGenderType::Male', 'male'],
  ['EPalGenderType::Female', 'female'],
]);

/** A creature or a captured human, with its values as stored. */
export type Character = {
  characterId: string;
  gender: Gender | undefined;
  level: number;
  ivs: Record<IvStat, number>;
  passiveIds: string[];
  /** The party, box or base that holds it. */
  containerId: string | undefined;
};

export function readCharacterId(saveParameter: PropertyList): string {
  return saveParameter.findString('CharacterID') ?? EMPTY_CHARACTER_ID;
}

export function readCharacterLevel(saveParameter: PropertyList): number {
  return saveParameter.findInteger('Level') ?? 1;
}

export function readCharacter(saveParameter: PropertyList): Character {
  return {
    characterId: readCharacterId(saveParameter),
    gender: GENDER_BY_ENUM_VALUE.get(saveParameter.findString('Gender')),
    level: readCharacterLevel(saveParameter),
    ivs: {
      hp: saveParameter.findInteger('Talent_HP') ?? 0,
      atk: saveParameter.findInteger('Talent_Shot') ?? 0,
      def: saveParameter.findInteger('Talent_Defense') ?? 0,
    },
    passiveIds: saveParameter.readStringArray('PassiveSkillList'),
    containerId: saveParameter.findStruct('SlotId')?.findStruct('ContainerId')?.findGuid('ID'),
  };
}
