import type { ActiveSkill, Effect, Skill } from '../../data/schema/skill';
import { joinDetails } from '../../utils/joinDetails';
import { getEffectLabel, summarizeEffects, type WordingContext } from './effectText';
import { getEffectWording } from './effectWordings';
import { getEffectsAtRank } from './partnerRanks';

function summarizeActiveSkill(context: WordingContext, skill: ActiveSkill): string {
  const { t } = context;
  const cooldown = t('skills.cooldownSummary', { value: skill.cooldown });
  return skill.power > 0
    ? joinDetails(t('effects.values.power', { value: skill.power }), cooldown)
    : joinDetails(...skill.effects.map((effect) => getEffectLabel(context, effect)), cooldown);
}

/** Some bonuses of a partner skill begin at a higher rank. */
function isZeroBonus({ type, value }: Effect): boolean {
  return value === 0 && getEffectWording(type).format === 'bonus';
}

/** Words a skill as one line. A partner skill is described at its first rank. */
export function summarizeSkill(context: WordingContext, skill: Skill): string {
  switch (skill.kind) {
    case 'active':
      return summarizeActiveSkill(context, skill);
    case 'passive':
      return summarizeEffects(context, skill.effects);
    case 'partner':
      return summarizeEffects(
        context,
        getEffectsAtRank(skill, 0).filter((effect) => !isZeroBonus(effect)),
      );
  }
}
