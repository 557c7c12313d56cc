// Enumerations of the data pack. The values are ids, not display names.

export const ELEMENTS = [
  'Normal',
  'Fire',
  'Water',
  'Leaf',
  'Electricity',
  'Ice',
  'Earth',
  'Dark',
  'Dragon',
] as const;
export type ElementType = (typeof ELEMENTS)[number];

export const WORK_TYPES = [
  'EmitFlame',
  'Watering',
  'Seeding',
  'GenerateElectricity',
  'Handcraft',
  'Collection',
  'Deforest',
  'Mining',
  'ProductMedicine',
  'Cool',
  'Transport',
  'MonsterFarm',
] as const;
export type WorkType = (typeof WORK_TYPES)[number];

export const CREATURE_SIZES = ['XS', 'S', 'M', 'L', 'XL'] as const;

export const STAT_NAMES = ['hp', 'atk', 'def', 'speed'] as const;
export type StatName = (typeof STAT_NAMES)[number];

export const GENDERS = ['male', 'female'] as const;
export type Gender = (typeof GENDERS)[number];

export const MAP_IDS = ['MainMap', 'Tree'] as const;
export type MapId = (typeof MAP_IDS)[number];

export const SKILL_KINDS = ['active', 'passive', 'partner'] as const;
export type SkillKind = (typeof SKILL_KINDS)[number];

export const ITEM_CATEGORIES = [
  'weapon',
  'ammo',
  'sphere',
  'armor',
  'accessory',
  'glider',
  'material',
  'consumable',
  'food',
  'keyItem',
  'schematic',
] as const;
export type ItemCategory = (typeof ITEM_CATEGORIES)[number];

export const ITEM_STAT_NAMES = [
  'attack',
  'defense',
  'hp',
  'shield',
  'durability',
  'magazineSize',
  'nutrition',
  'sanity',
  'healing',
  'weight',
  'price',
] as const;
export type ItemStatName = (typeof ITEM_STAT_NAMES)[number];

export const POINT_TYPES = ['normal', 'ancient'] as const;
export type PointType = (typeof POINT_TYPES)[number];

export const ENCOUNTER_KINDS = ['tower', 'field'] as const;

/** Markers of type `spawn` are derived from the `spawners` table, not stored in `markers`. */
export const MARKER_TYPES = [
  'spawn',
  'tower',
  'fieldBoss',
  'dungeon',
  'merchant',
  'npc',
  'resource',
  'fastTravel',
  'effigy',
  'egg',
  'chest',
  'skillFruit',
] as const;
export type MarkerType = (typeof MARKER_TYPES)[number];
