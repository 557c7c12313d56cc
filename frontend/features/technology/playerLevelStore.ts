import { z } from 'zod';

import { createPersistedStore } from '../../storage/persistedStore';

export const usePlayerLevelStore = createPersistedStore({
  name: 'playerLevel',
  version: 1,
  schema: z.object({ level: z.int().positive() }),
  initialState: { level: 1 },
});

export function setPlayerLevel(level: number): void {
  usePlayerLevelStore.setState({ level });
}

export function usePlayerLevel(): number {
  return usePlayerLevelStore((state) => state.level);
}
