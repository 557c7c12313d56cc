import { useMemo } from 'react';

import { useActivePack } from '../../../context/PackContext';
import type { Creature } from '../../../data/schema/creature';
import { useProgressStore } from '../../progress/progressStore';
import { queryIndex, sortCreatures } from '../indexQuery';
import { useIndexStore } from '../indexStore';

export function useIndexResults(): Creature[] {
  const { pack, texts } = useActivePack();
  const { query, filters, isCaughtHidden, sort } = useIndexStore();
  // Without this filter the grid does not depend on progress, so a toggle re-renders one tile.
  const catchRecords = useProgressStore((progress) =>
    isCaughtHidden ? progress.creature : undefined,
  );

  const sortedCreatures = useMemo(
    () => sortCreatures(pack.getTable('creatures'), texts, sort),
    [pack, texts, sort],
  );

  return useMemo(() => {
    const results = queryIndex(sortedCreatures, texts, query, filters);
    return catchRecords
      ? results.filter(({ id, isBoss }) => !isBoss && !catchRecords[id]?.done)
      : results;
  }, [sortedCreatures, texts, query, filters, catchRecords]);
}
