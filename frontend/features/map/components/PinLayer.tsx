import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MIN_TOUCH_SIZE } from '../../../constants/theme';
import type { Marker } from '../../../data/schema/map';
import { getScreenOffset, panCamera, type Size } from '../camera';
import { projectToMap } from '../coordinates';
import { useClusterIndex } from '../hooks/useClusterIndex';
import type { MapCamera } from '../hooks/useMapCamera';
import { useMapView } from '../hooks/useMapView';
import { selectMarker } from '../mapViewStore';
import {
  appendMarkerPin,
  type ClusterPin,
  findExpansionCamera,
  listClusterMarkers,
  listVisiblePins,
} from '../markerClusters';
import ClusterButton from './ClusterButton';
import MapAnchor from './MapAnchor';
import MarkerButton from './MarkerButton';
import MarkerListSheet from './MarkerListSheet';
import { SELECTED_PIN_SIZE } from './PinButton';
import RegionLabelLayer from './RegionLabelLayer';

/** A popup can cover half the viewport, so its marker stays this many points above the centre. */
const POPUP_CLEARANCE = 50;

type Props = {
  camera: MapCamera;
  viewport: Size;
};

/** The markers, clusters and region names in view. */
export default function PinLayer({ camera, viewport }: Props) {
  const { t } = useTranslation();
  const { liveCamera, settledCamera, moveCamera } = camera;
  const { worldMap, selectedMarker } = useMapView();
  const clusterIndex = useClusterIndex();
  const [stackedMarkers, setStackedMarkers] = useState<Marker[]>();

  const visiblePins = listVisiblePins(clusterIndex, settledCamera, viewport);
  const pins = selectedMarker
    ? appendMarkerPin(visiblePins, worldMap.bounds, selectedMarker)
    : visiblePins;

  function openMarker(marker: Marker) {
    selectMarker(marker);
    const currentCamera = liveCamera.get();
    const offset = getScreenOffset(currentCamera, projectToMap(worldMap.bounds, marker));
    const overlap = offset.y + POPUP_CLEARANCE;
    if (overlap > 0) {
      moveCamera(panCamera(currentCamera, { x: 0, y: -overlap }));
    }
  }

  function openCluster(cluster: ClusterPin) {
    const expansionCamera = findExpansionCamera(clusterIndex, cluster, settledCamera);
    if (expansionCamera) {
      moveCamera(expansionCamera);
    } else {
      setStackedMarkers(listClusterMarkers(clusterIndex, cluster));
    }
  }

  return (
    <>
      <RegionLabelLayer worldMap={worldMap} pins={pins} camera={camera} viewport={viewport} />
      {pins.map((pin) => {
        const isSelected = pin.key === selectedMarker?.id;
        const size = isSelected ? SELECTED_PIN_SIZE : MIN_TOUCH_SIZE;
        return (
          <MapAnchor
            key={pin.key}
            liveCamera={liveCamera}
            position={pin}
            width={size}
            height={size}
          >
            {pin.kind === 'marker' ? (
              <MarkerButton
                marker={pin.marker}
                isSelected={isSelected}
                onPress={() => openMarker(pin.marker)}
              />
            ) : (
              <ClusterButton cluster={pin} onPress={() => openCluster(pin)} />
            )}
          </MapAnchor>
        );
      })}
      {stackedMarkers && (
        <MarkerListSheet
          title={t('map.locationCount', { count: stackedMarkers.length })}
          markers={stackedMarkers}
          onSelect={openMarker}
          onClose={() => setStackedMarkers(undefined)}
        />
      )}
    </>
  );
}
