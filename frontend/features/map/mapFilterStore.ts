import { without } from 'es-toolkit';
import { z } from 'zod';

import { MARKER_TYPES, type MarkerType } from '../../constants/game';
import { createPersistedStore } from '../../storage/persistedStore';
import { clearSubject } from './mapViewStore';
import { DEFAULT_MARKER_TYPES } from './markers';

const mapFilterSchema = z.object({
  markerTypes: z.array(z.enum(MARKER_TYPES)),
  isBeatenHidden: z.boolean(),
});

export type MapFilter = z.infer<typeof mapFilterSchema>;

export const DEFAULT_MAP_FILTER: MapFilter = {
  markerTypes: DEFAULT_MARKER_TYPES,
  isBeatenHidden: false,
};

export const useMapFilterStore = createPersistedStore({
  name: 'mapFilter',
  version: 1,
  schema: mapFilterSchema,
  initialState: DEFAULT_MAP_FILTER,
});

/** Also clears the subject, which would otherwise hide the effect of the change. */
export function updateMapFilter(changes: Partial<MapFilter>): void {
  useMapFilterStore.setState(changes);
  clearSubject();
}

export function removeMarkerType(type: MarkerType): void {
  updateMapFilter({ markerTypes: without(useMapFilterStore.getState().markerTypes, type) });
}
