import { createContext, useContext } from 'react';

import type { GameTexts } from '../data/gameTexts';
import type { PackSource } from '../data/packSource';

export type ActivePack = { pack: PackSource; texts: GameTexts };

export const PackContext = createContext<ActivePack | undefined>(undefined);

/** Returns the active data pack and its texts in the user's language. */
export function useActivePack(): ActivePack {
  const activePack = useContext(PackContext);
  if (!activePack) {
    throw new Error('useActivePack requires a PackContext provider');
  }
  return activePack;
}
