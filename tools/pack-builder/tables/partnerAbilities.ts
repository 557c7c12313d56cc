import type {
  ActiveSkill,
  PartnerSkill,
  RankedEffect,
} from '@hatchlore/frontend/data/schema/skill';

import type { BuildContext } from '../buildContext';
import type { ExportRow } from '../export/ExportRow';
import { createActiveSkillResolver } from './learnsets';
import { applyMainValue, readActionEffects, readActionTimes } from './partnerActions';
import { readDescriptionMarkup, readRanchEffects, readTraitEffects } from './partnerDescription';
import { readPassiveEffects, readScriptedEffects } from './partnerPassives';
import { readRowKeys, resolveItemIds } from './partnerRestrictions';

type PartnerAbilities = Pick<
  PartnerSkill,
  'gearItemId' | 'cooldownByRank' | 'durationByRank' | 'effects'
>;
type PassivesBySpecies = Map<string, RankedEffect[]>;

function readPassivesBySpecies(context: BuildContext): PassivesBySpecies {
  const parameterTable = context.gameExport.getTable('partnerParameters');
  return new Map(
    context.species.rows.map(({ key }) => {
      const parameterRow = parameterTable.findRow(key);
      return [key, parameterRow ? readPassiveEffects(context, parameterRow) : []];
    }),
  );
}

/** The tables record a bonus per party member only on the species that receives it. */
function listSupportEffects(passives: PassivesBySpecies, speciesId: string): RankedEffect[] {
  const countsSpecies = ({ condition, creatureIds = [] }: RankedEffect): boolean =>
    condition === 'PerPartySpecies' && creatureIds.includes(speciesId);
  const creatureIds = [...passives.keys()].filter((id) => passives.get(id)?.some(countsSpecies));
  return creatureIds.length > 0
    ? [{ type: 'Support', target: 'ToSpecies', activation: 'InParty', creatureIds }]
    : [];
}

/** Returns a function that reads what the partner skill of one species does. */
export function createPartnerAbilityReader(
  context: BuildContext,
  activeSkills: readonly ActiveSkill[],
): (speciesRow: ExportRow, parameterKey: string) => PartnerAbilities {
  const { gameExport } = context;
  const resolveSkillId = createActiveSkillResolver(gameExport, activeSkills);
  const passivesBySpecies = readPassivesBySpecies(context);

  return (speciesRow, parameterKey) => {
    const markup = readDescriptionMarkup(context, speciesRow);
    const traitEffects = readTraitEffects(markup);
    const ranchEffects = readRanchEffects(context, markup);
    const parameterRow = gameExport.getTable('partnerParameters').findRow(parameterKey);
    if (!parameterRow) {
      return { effects: [...traitEffects, ...ranchEffects] };
    }

    const action = parameterRow.getStruct('ActiveSkill');
    const effects = [
      ...traitEffects,
      ...readActionEffects(action, markup, resolveSkillId(action)),
      ...readScriptedEffects(context, parameterRow, markup),
      ...(passivesBySpecies.get(speciesRow.key) ?? []),
      ...listSupportEffects(passivesBySpecies, speciesRow.key),
      ...ranchEffects,
    ];
    return {
      gearItemId: resolveItemIds(context, readRowKeys(parameterRow, 'RestrictionItems'))?.[0],
      ...readActionTimes(gameExport, action),
      effects: effects.map((effect) => applyMainValue(effect, action)),
    };
  };
}
