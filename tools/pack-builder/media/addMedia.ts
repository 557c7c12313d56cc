import type { Creature } from '@hatchlore/frontend/data/schema/creature';
import type { Item } from '@hatchlore/frontend/data/schema/item';
import type { PackTables } from '@hatchlore/frontend/data/schema/pack';
import type { Skill } from '@hatchlore/frontend/data/schema/skill';
import type { Technology } from '@hatchlore/frontend/data/schema/technology';
import { getSpeciesId } from '@hatchlore/frontend/data/species';

import type { BuildContext } from '../buildContext';
import { addDescription } from './descriptions';
import {
  findSkillSource,
  getItemSource,
  getSpeciesSource,
  getTechnologySource,
} from './descriptionSources';
import { buildIcons } from './icons';

/** A boss form shares the description, and the icon, of its species. */
function describeCreature(context: BuildContext, creature: Creature): Creature {
  const row = context.species.findRow(getSpeciesId(creature));
  const descKey = row && addDescription(context, `creatureDesc.${row.key}`, getSpeciesSource(row));
  return { ...creature, descKey };
}

function describeSkill(context: BuildContext, skill: Skill): Skill {
  const source = findSkillSource(context, skill);
  const descKey = source && addDescription(context, `skillDesc.${skill.id}`, source);
  return { ...skill, descKey };
}

function describeItem(context: BuildContext, item: Item): Item {
  const row = context.gameExport.getTable('items').findRow(item.id);
  const descKey = row && addDescription(context, `itemDesc.${row.key}`, getItemSource(row));
  return { ...item, descKey };
}

function describeTechnology(context: BuildContext, technology: Technology): Technology {
  const row = context.gameExport.getTable('technologies').findRow(technology.id);
  const descKey =
    row && addDescription(context, `technologyDesc.${row.key}`, getTechnologySource(row));
  return { ...technology, descKey };
}

/** Adds the game's own descriptions and icons, which the committed pack must not contain. */
export function addMedia(context: BuildContext, tables: PackTables): PackTables {
  return {
    ...tables,
    creatures: tables.creatures.map((creature) => describeCreature(context, creature)),
    skills: tables.skills.map((skill) => describeSkill(context, skill)),
    items: tables.items.map((item) => describeItem(context, item)),
    technologies: tables.technologies.map((technology) => describeTechnology(context, technology)),
    icons: buildIcons(context.gameExport, {
      creatureIds: context.species.rows.map(({ key }) => key),
      itemIds: tables.items.map(({ id }) => id),
    }),
  };
}
