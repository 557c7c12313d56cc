import { create } from 'zustand';

import type { MapId } from '../../constants/game';
import type { PackSource } from '../../data/packSource';
import type { Marker, TimeOfDay } from '../../data/schema/map';
import {
  centerOnMarker,
  createSubjectView,
  DEFAULT_MAP_VIEW,
  type MapSubject,
  type MapView,
} from './mapView';

export const useMapViewStore = create<MapView>(() => DEFAULT_MAP_VIEW);

export function replaceMapView(view: MapView): void {
  useMapViewStore.setState(view, true);
}

export function showSubject(pack: PackSource, subject: MapSubject): void {
  replaceMapView(createSubjectView(pack, subject));
}

/** Returns to the marker type filter without moving the camera. */
export function clearSubject(): void {
  useMapViewStore.setState({ subject: undefined, selectedMarkerId: undefined });
}

export function switchMap(pack: PackSource, mapId: MapId): void {
  const { subject } = useMapViewStore.getState();
  replaceMapView(
    subject ? createSubjectView(pack, subject, mapId) : { ...DEFAULT_MAP_VIEW, mapId },
  );
}

export function setTimeOfDay(timeOfDay: TimeOfDay): void {
  useMapViewStore.setState({ timeOfDay });
}

export function selectMarker(marker: Marker): void {
  useMapViewStore.setState({ selectedMarkerId: marker.id });
}

/** Selects `marker` and moves the camera to it, on its own map. */
export function goToMarker(pack: PackSource, marker: Marker): void {
  replaceMapView(centerOnMarker(pack, useMapViewStore.getState(), marker));
}

export function clearSelection(): void {
  useMapViewStore.setState({ selectedMarkerId: undefined });
}
