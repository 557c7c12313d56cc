import { useDeferredValue, useMemo } from 'react';

import { useActivePack } from '../../../context/PackContext';
import { EMPTY_PROGRESS } from '../../progress/progress';
import { useProgressStore } from '../../progress/progressStore';
import { useMapFilterStore } from '../mapFilterStore';
import { listSubjectMarkers } from '../mapView';
import { type ClusterIndex, createClusterIndex } from '../markerClusters';
import { isMarkerBeaten, listMarkers } from '../markers';
import { useMapView } from './useMapView';

/** Indexes the markers of the current subject or, without one, those that pass the filter. */
export function useClusterIndex(): ClusterIndex {
  const { pack } = useActivePack();
  const { worldMap, mapId, subject } = useMapView();
  // Deferring lets the sheet or chip disappear before thousands of markers are indexed.
  const { markerTypes, isBeatenHidden } = useDeferredValue(useMapFilterStore());
  const hiddenBossRecords = useProgressStore((progress) =>
    isBeatenHidden ? progress.boss : EMPTY_PROGRESS.boss,
  );

  return useMemo(() => {
    if (subject) {
      return createClusterIndex(worldMap.bounds, listSubjectMarkers(pack, subject, mapId));
    }
    const markers = listMarkers(pack, mapId, markerTypes).filter(
      (marker) => !isMarkerBeaten(pack, marker, hiddenBossRecords),
    );
    return createClusterIndex(worldMap.bounds, markers);
  }, [pack, worldMap, mapId, subject, markerTypes, hiddenBossRecords]);
}
