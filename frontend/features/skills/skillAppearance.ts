import type { GlyphName } from '../../assets/glyphs.generated';
import { ELEMENT_GLYPHS } from '../../constants/glyphs/commonGlyphs';
import {
  PARTNER_EFFECT_GLYPHS,
  PASSIVE_TIER_GLYPHS,
  SKILL_GLYPHS,
} from '../../constants/glyphs/skillGlyphs';
import type { ToneName } from '../../constants/theme';
import type { Skill } from '../../data/schema/skill';

type PassiveTier = keyof typeof PASSIVE_TIER_GLYPHS;
type SkillAppearance = { glyph: GlyphName; tone: ToneName };

const MIN_HIGH_RANK = 2;
const MIN_TOP_RANK = 4;

const PASSIVE_TIER_TONES: Record<PassiveTier, ToneName> = {
  harmful: 'danger',
  low: 'muted',
  high: 'warning',
  top: 'success',
};

function getPassiveTier(rank: number): PassiveTier {
  if (rank >= MIN_TOP_RANK) {
    return 'top';
  }
  if (rank >= MIN_HIGH_RANK) {
    return 'high';
  }
  return rank < 0 ? 'harmful' : 'low';
}

export function getSkillAppearance(skill: Skill): SkillAppearance {
  const tone = skill.element ?? 'muted';
  switch (skill.kind) {
    case 'active': {
      // The Normal glyph is a plain circle, which looks like a missing picture at portrait size.
      const { element = 'Normal' } = skill;
      return { glyph: element === 'Normal' ? SKILL_GLYPHS.active : ELEMENT_GLYPHS[element], tone };
    }
    case 'passive': {
      const tier = getPassiveTier(skill.rank);
      return { glyph: PASSIVE_TIER_GLYPHS[tier], tone: PASSIVE_TIER_TONES[tier] };
    }
    case 'partner': {
      const [mainEffect] = skill.effects;
      const glyph = mainEffect && PARTNER_EFFECT_GLYPHS[mainEffect.type];
      return { glyph: glyph ?? SKILL_GLYPHS.partner, tone };
    }
  }
}
