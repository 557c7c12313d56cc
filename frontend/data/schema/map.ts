import { z } from 'zod';

import { MAP_IDS, MARKER_TYPES } from '../../constants/game';

export const BIOMES = [
  'grassland',
  'forest',
  'desert',
  'snow',
  'volcano',
  'sakura',
  'feybreak',
  'sunreach',
  'worldTree',
] as const;
export type Biome = (typeof BIOMES)[number];

export const TIMES_OF_DAY = ['day', 'night'] as const;
export type TimeOfDay = (typeof TIMES_OF_DAY)[number];

// Positions are world centimetres: +x is north and +y is east.
const positionFields = { mapId: z.enum(MAP_IDS), x: z.number(), y: z.number() };
const levelRangeFields = { minLevel: z.int().nonnegative(), maxLevel: z.int().nonnegative() };

const boundsSchema = z.object({
  minX: z.number(),
  maxX: z.number(),
  minY: z.number(),
  maxY: z.number(),
});

/** SVG path data in map units, filled with the even-odd rule. */
const pathSchema = z.string().regex(/^[Mqz\d -]*$/);

const biomeShapeSchema = z.object({ biome: z.enum(BIOMES), path: pathSchema });

/** The layers are listed in drawing order. */
const terrainSchema = z.object({
  /** Bands of water around the land, widest first. */
  shallows: z.array(pathSchema),
  /** All land above sea level. */
  coasts: z.array(biomeShapeSchema),
  /** The land above the beaches. */
  grounds: z.array(biomeShapeSchema),
  /** The land above each relief height, lowest first. */
  relief: z.array(biomeShapeSchema),
  /** The slopes that face away from the light. */
  hillshade: pathSchema,
});

/** The merged spawn circles of the creatures that occupy exactly the same placements. */
const spawnAreaSchema = z.object({
  creatureIds: z.record(z.enum(TIMES_OF_DAY), z.array(z.string())),
  path: pathSchema,
});

export const worldMapSchema = z.object({
  id: z.enum(MAP_IDS),
  /** In world centimetres. */
  bounds: boundsSchema,
  terrain: terrainSchema,
  spawnAreas: z.array(spawnAreaSchema),
});

export const markerSchema = z.object({
  id: z.string(),
  type: z.enum(MARKER_TYPES),
  /** Distinguishes kinds of field boss, merchant, NPC and fast travel point. */
  subtype: z.string().optional(),
  ...positionFields,
  /** A boss form (tower, fieldBoss), an item (resource) or a shop (merchant). */
  refId: z.string().optional(),
  nameKey: z.string().optional(),
  minLevel: z.int().optional(),
});

export const regionSchema = z.object({
  id: z.string(),
  nameKey: z.string(),
  ...positionFields,
  /** 0 labels the widest view. */
  zoomLevel: z.int().nonnegative(),
});

/** The overworld placements that share one creature roster and radius. */
export const spawnerSchema = z.object({
  name: z.string(),
  mapId: z.enum(MAP_IDS),
  radius: z.number().nonnegative(),
  /** [x, y] pairs. */
  positions: z.array(z.tuple([z.number(), z.number()])),
  creatures: z.array(
    z.object({ creatureId: z.string(), ...levelRangeFields, isNightOnly: z.boolean() }),
  ),
});

const dungeonCreatureSchema = z.object({ creatureId: z.string(), ...levelRangeFields });

export const dungeonSchema = z.object({
  markerId: z.string(),
  creatures: z.array(dungeonCreatureSchema),
  bosses: z.array(dungeonCreatureSchema),
});

export const shopSchema = z.discriminatedUnion('kind', [
  z.object({
    id: z.string(),
    kind: z.literal('itemShop'),
    currencyItemId: z.string(),
    products: z.array(z.object({ itemId: z.string(), qty: z.int().positive(), price: z.number() })),
  }),
  z.object({
    id: z.string(),
    kind: z.literal('palShop'),
    creatureIds: z.array(z.string()),
    ...levelRangeFields,
  }),
]);

export type Bounds = z.infer<typeof boundsSchema>;
export type BiomeShape = z.infer<typeof biomeShapeSchema>;
export type Terrain = z.infer<typeof terrainSchema>;
export type SpawnArea = z.infer<typeof spawnAreaSchema>;
export type WorldMap = z.infer<typeof worldMapSchema>;
export type Marker = z.infer<typeof markerSchema>;
export type Region = z.infer<typeof regionSchema>;
export type Spawner = z.infer<typeof spawnerSchema>;
export type Dungeon = z.infer<typeof dungeonSchema>;
export type Shop = z.infer<typeof shopSchema>;
