import type { Creature } from '@hatchlore/frontend/data/schema/creature';
import type { Skill } from '@hatchlore/frontend/data/schema/skill';
import { sortBy, uniqBy } from 'es-toolkit';

import { ExportError } from '../export/ExportError';
import type { ExportRow } from '../export/ExportRow';
import type { GameExport } from '../export/GameExport';

/**
 * Returns a function that resolves the `WazaID` column of a row. It yields undefined for a null
 * value and for a skill that the game has disabled.
 */
export function createActiveSkillResolver(
  gameExport: GameExport,
  skills: readonly Skill[],
): (referrer: ExportRow) => string | undefined {
  const listSkillRows = gameExport.getTable('activeSkills').indexByColumn('WazaType');
  const activeSkills = skills.filter((skill) => skill.kind === 'active');
  const skillIdsByLowerCase = new Map(activeSkills.map(({ id }) => [id.toLowerCase(), id]));

  return (referrer) => {
    const skillId = referrer.findString('WazaID');
    if (skillId === undefined) {
      return undefined;
    }
    if (listSkillRows(skillId).length === 0) {
      throw new ExportError(referrer.location, `WazaID "${skillId}" is not an active skill`);
    }
    return skillIdsByLowerCase.get(skillId.toLowerCase());
  };
}

/** Returns a function that lists the active skills of one monster id, by learn level. */
export function createLearnsetReader(
  gameExport: GameExport,
  skills: readonly Skill[],
): (monsterId: string) => Creature['activeSkills'] {
  const listRows = gameExport.getTable('learnsets').indexByColumn('PalId');
  const resolveSkillId = createActiveSkillResolver(gameExport, skills);

  return (monsterId) => {
    const entries = listRows(monsterId).flatMap((row) => {
      const skillId = resolveSkillId(row);
      return skillId === undefined ? [] : [{ skillId, level: row.getNumber('Level') }];
    });
    return uniqBy(sortBy(entries, ['level']), (entry) => entry.skillId);
  };
}
