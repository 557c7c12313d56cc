import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useActivePack } from '../../../context/PackContext';
import { getAllSpecies } from '../../../data/species';
import { useProgressStore } from '../../progress/progressStore';

/** Returns the caught species of the active pack. A change of catch count keeps the same set. */
export function useCaughtIds(): ReadonlySet<string> {
  const allSpecies = getAllSpecies(useActivePack().pack);
  const caughtSpecies = useProgressStore(
    useShallow((progress) => allSpecies.filter(({ id }) => progress.creature[id]?.done)),
  );

  return useMemo(() => new Set(caughtSpecies.map(({ id }) => id)), [caughtSpecies]);
}
