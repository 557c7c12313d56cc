import { useActivePack } from '../../../context/PackContext';
import { findRecord } from '../../../data/records';
import type { Marker, WorldMap } from '../../../data/schema/map';
import type { MapView } from '../mapView';
import { useMapViewStore } from '../mapViewStore';
import { findMarker, getWorldMap } from '../markers';

type ResolvedMapView = MapView & { worldMap: WorldMap; selectedMarker?: Marker };

/** Resolves the view against the active pack, which a data update can replace at any time. */
export function useMapView(): ResolvedMapView {
  const { pack } = useActivePack();
  const view = useMapViewStore();
  const { mapId, subject, selectedMarkerId } = view;

  return {
    ...view,
    worldMap: getWorldMap(pack, mapId),
    subject: subject && findRecord(pack, subject.table, subject.id) ? subject : undefined,
    selectedMarker: selectedMarkerId ? findMarker(pack, selectedMarkerId) : undefined,
  };
}
