import { sortBy, uniqBy } from 'es-toolkit';
import { z } from 'zod';

export const MAX_NAME_LENGTH = 60;

const worldSourceSchema = z.object({ name: z.string(), saveId: z.string().optional() });

const worldSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** Milliseconds since the Unix epoch. */
  createdAt: z.int(),
  /** How the last imported save summary identified this world. Renaming does not change it. */
  source: worldSourceSchema.optional(),
});

const baseSchema = z.object({
  id: z.string(),
  worldId: z.string(),
  name: z.string(),
  order: z.int(),
});

const assignmentSchema = z.object({
  id: z.string(),
  baseId: z.string(),
  /** A species id. */
  creatureId: z.string(),
  qty: z.int().positive(),
});

export type WorldSource = z.infer<typeof worldSourceSchema>;
export type World = z.infer<typeof worldSchema>;
export type Base = z.infer<typeof baseSchema>;
export type Assignment = z.infer<typeof assignmentSchema>;

function hasUniqueIds(records: readonly { id: string }[]): boolean {
  return uniqBy(records, ({ id }) => id).length === records.length;
}

function hasUniqueCreaturesPerBase(assignments: readonly Assignment[]): boolean {
  const keys = new Set(assignments.map(({ baseId, creatureId }) => `${baseId}/${creatureId}`));
  return keys.size === assignments.length;
}

export const basesStateSchema = z.object({
  worlds: z.array(worldSchema).refine(hasUniqueIds, 'world ids must be unique'),
  bases: z.array(baseSchema).refine(hasUniqueIds, 'base ids must be unique'),
  assignments: z
    .array(assignmentSchema)
    .refine(hasUniqueCreaturesPerBase, 'creatureId must be unique per baseId'),
  selectedWorldId: z.string().optional(),
});

export type BasesState = z.infer<typeof basesStateSchema>;

export const EMPTY_BASES_STATE: BasesState = { worlds: [], bases: [], assignments: [] };

/** Falls back to the first world, so the result is undefined only when there is no world. */
export function findSelectedWorld({ worlds, selectedWorldId }: BasesState): World | undefined {
  return worlds.find(({ id }) => id === selectedWorldId) ?? worlds[0];
}

/** Returns the bases of one world in display order. */
export function listBases(state: BasesState, worldId: string): Base[] {
  const bases = state.bases.filter((base) => base.worldId === worldId);
  return sortBy(bases, ['order']);
}

export function addWorld(state: BasesState, world: World): BasesState {
  return { ...state, worlds: [...state.worlds, world], selectedWorldId: world.id };
}

export function applyWorldName(state: BasesState, worldId: string, name: string): BasesState {
  const worlds = state.worlds.map((world) => (world.id === worldId ? { ...world, name } : world));
  return { ...state, worlds };
}

/** Removes the bases that match `predicate`, with their assignments. */
export function removeBases(state: BasesState, predicate: (base: Base) => boolean): BasesState {
  const bases = state.bases.filter((base) => !predicate(base));
  const baseIds = new Set(bases.map(({ id }) => id));
  const assignments = state.assignments.filter(({ baseId }) => baseIds.has(baseId));
  return { ...state, bases, assignments };
}

export function removeWorld(state: BasesState, worldId: string): BasesState {
  const worlds = state.worlds.filter(({ id }) => id !== worldId);
  return removeBases({ ...state, worlds }, (base) => base.worldId === worldId);
}

/** Adds `base` after the other bases of its world. */
export function addBase(state: BasesState, base: Omit<Base, 'order'>): BasesState {
  const lastBase = listBases(state, base.worldId).at(-1);
  const order = lastBase ? lastBase.order + 1 : 0;
  return { ...state, bases: [...state.bases, { ...base, order }] };
}

export function applyBaseName(state: BasesState, baseId: string, name: string): BasesState {
  const bases = state.bases.map((base) => (base.id === baseId ? { ...base, name } : base));
  return { ...state, bases };
}

/** Moves `base` to `index` in the display order of its world. */
export function applyBaseIndex(state: BasesState, base: Base, index: number): BasesState {
  const worldBases = listBases(state, base.worldId).filter(({ id }) => id !== base.id);
  worldBases.splice(index, 0, base);
  return {
    ...state,
    bases: [
      ...state.bases.filter(({ worldId }) => worldId !== base.worldId),
      ...worldBases.map((worldBase, order) => ({ ...worldBase, order })),
    ],
  };
}
