import { compact } from 'es-toolkit';

import { memoizeByIdentity } from '../utils/memoizeByIdentity';
import type { PackSource } from './packSource';

/** Returns the ids of the items that have resource markers on the map. */
export const getResourceItemIds = memoizeByIdentity((pack: PackSource): ReadonlySet<string> => {
  const resourceMarkers = pack.getTable('markers').filter((marker) => marker.type === 'resource');
  return new Set(compact(resourceMarkers.map((marker) => marker.refId)));
});
