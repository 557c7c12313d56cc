import { z } from 'zod';

import { individualSchema, MAX_ROSTER_SIZE } from './individual';
import { createPersistedStore } from '../../storage/persistedStore';

export const useRosterStore = createPersistedStore({
  name: 'roster',
  version: 1,
  schema: z.object({ individuals: z.array(individualSchema).max(MAX_ROSTER_SIZE) }),
  initialState: { individuals: [] },
});
