import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/theme';
import { getFreeAreaOffset, type Size } from '../camera';
import { useMapCamera } from '../hooks/useMapCamera';
import { useMapView } from '../hooks/useMapView';
import { useViewportPadding } from '../hooks/useViewportPadding';
import { HOME_BOUNDS } from '../mapView';
import MapCanvas from './MapCanvas';
import MarkerPopup from './MarkerPopup';
import SubjectCard from './SubjectCard';
import ZoomButtons from './ZoomButtons';

type Props = {
  viewport: Size;
};

/** One map with its camera, and the controls that float over its lower edge. */
export default function InteractiveMap({ viewport }: Props) {
  const { mapId, subject, selectedMarker, targetBounds } = useMapView();
  const padding = useViewportPadding();
  const camera = useMapCamera(targetBounds ?? HOME_BOUNDS[mapId], viewport, padding);

  return (
    <>
      <MapCanvas camera={camera} viewport={viewport} />
      <View style={styles.controls}>
        <ZoomButtons camera={camera} focalOffset={getFreeAreaOffset(padding)} />
        {selectedMarker && <MarkerPopup key={selectedMarker.id} marker={selectedMarker} />}
        {!selectedMarker && subject && <SubjectCard subject={subject} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
    pointerEvents: 'box-none',
  },
});
