import { useEffect } from 'react';

import { useActivePack } from '../../../context/PackContext';
import { preloadSearchIndex, SEARCH_KINDS } from '../globalSearch';

const PRELOAD_INTERVAL_MS = 80;

/** Builds the search index before the first keystroke, one table per timer so that taps get through. */
export function useSearchIndexPreload(): void {
  const { pack, texts } = useActivePack();

  useEffect(() => {
    const timers = SEARCH_KINDS.map((kind, index) =>
      setTimeout(() => preloadSearchIndex(pack, texts, kind), (index + 1) * PRELOAD_INTERVAL_MS),
    );
    return () => timers.forEach((timer) => clearTimeout(timer));
  }, [pack, texts]);
}
