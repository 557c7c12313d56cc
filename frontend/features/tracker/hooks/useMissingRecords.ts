import { useMemo } from 'react';

import { useActivePack } from '../../../context/PackContext';
import { searchByName } from '../../../data/nameSearch';
import { getAllSpecies } from '../../../data/species';
import { searchCreatures } from '../../catalog/creatureSearch';
import { getTrackedRecords, type TrackedRecord } from '../../progress/completion';
import type { ProgressKind } from '../../progress/progress';
import { useProgressStore } from '../../progress/progressStore';

/** Returns the records of `kind` that match `query` and are not done yet. */
export function useMissingRecords(kind: ProgressKind, query: string): TrackedRecord[] {
  const { pack, texts } = useActivePack();
  const progressById = useProgressStore((progress) => progress[kind]);
  const matches = useMemo(
    () =>
      kind === 'creature'
        ? searchCreatures(getAllSpecies(pack), texts, query)
        : searchByName(getTrackedRecords(pack, kind), texts, query),
    [pack, texts, kind, query],
  );

  return matches.filter((record) => !progressById[record.id]?.done);
}
