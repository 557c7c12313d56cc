import { useMemo } from 'react';

import { useActivePack } from '../../../context/PackContext';
import type { Individual } from '../individual';
import { listKnownIndividuals } from '../rosterSearch';
import { useRosterStore } from '../rosterStore';

/** Returns the individuals whose species the active pack has. */
export function useKnownIndividuals(): Individual[] {
  const { pack } = useActivePack();
  const individuals = useRosterStore((roster) => roster.individuals);

  return useMemo(() => listKnownIndividuals(pack, individuals), [individuals, pack]);
}
