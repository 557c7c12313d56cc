import { useMemo } from 'react';

import type { BreedCombo } from '../../../data/schema/breedCombo';
import { listRankedPairs } from '../parentPairs';
import { useBreedingTable } from './useBreedingTable';
import { useCaughtIds } from './useCaughtIds';

export function useRankedPairs(childId: string | undefined): BreedCombo[] {
  const breedingTable = useBreedingTable();
  const caughtIds = useCaughtIds();

  return useMemo(
    () => (childId === undefined ? [] : listRankedPairs(breedingTable, caughtIds, childId)),
    [breedingTable, caughtIds, childId],
  );
}
