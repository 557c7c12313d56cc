import type { GlyphName } from '../../assets/glyphs.generated';
import type { ElementType, WorkType } from '../game';

export const ELEMENT_GLYPHS: Record<ElementType, GlyphName> = {
  Normal: 'plain-circle',
  Fire: 'flame',
  Water: 'water-drop',
  Leaf: 'oak-leaf',
  Electricity: 'power-lightning',
  Ice: 'snowflake-2',
  Earth: 'stone-pile',
  Dark: 'moon',
  Dragon: 'spiked-dragon-head',
};

export const WORK_GLYPHS: Record<WorkType, GlyphName> = {
  EmitFlame: 'campfire',
  Watering: 'watering-can',
  Seeding: 'seedling',
  GenerateElectricity: 'power-lightning',
  Handcraft: 'hand',
  Collection: 'basket',
  Deforest: 'wood-axe',
  Mining: 'war-pick',
  ProductMedicine: 'round-potion',
  Cool: 'snowflake-2',
  Transport: 'wooden-crate',
  MonsterFarm: 'barn',
};

export const BOSS_BADGE_GLYPH: GlyphName = 'crown';
export const COLOR_VARIANT_BADGE_GLYPH: GlyphName = 'round-star';
