import type { GlyphName } from '../../assets/glyphs.generated';

/** For a skill that has no more specific glyph. */
export const SKILL_GLYPHS: Record<'active' | 'partner', GlyphName> = {
  active: 'sparkles',
  partner: 'paw-heart',
};

export const PASSIVE_TIER_GLYPHS: Record<'harmful' | 'low' | 'high' | 'top', GlyphName> = {
  harmful: 'plain-arrow',
  low: 'upgrade',
  high: 'round-star',
  top: 'cut-diamond',
};

/** By the type of a partner skill's first effect. */
export const PARTNER_EFFECT_GLYPHS: Record<string, GlyphName> = {
  Mount: 'saddle',
  FlyingMount: 'feathered-wing',
  WaterMount: 'big-wave',
  Glider: 'hang-glider',
  RanchProduce: 'barn',
  ShotAttack: 'broadsword',
  AttackElement: 'broadsword',
  SkillAttack: 'claw-slashes',
  Defense: 'checked-shield',
  ElementResist: 'checked-shield',
  Heal: 'heart-plus',
  ElementAddItemDrop: 'swap-bag',
  WorkSuitabilityAddRank: 'hammer-nails',
};
