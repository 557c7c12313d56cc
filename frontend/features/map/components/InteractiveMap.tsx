import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import MapCanvas from './MapCanvas';
import MarkerPopup from './MarkerPopup';
import SubjectCard from './SubjectCard';
import ZoomButtons from './ZoomButtons';
import { SPACING } from '../../../constants/theme';
import { getFreeAreaOffset, type Size } from '../camera';
import { useMapCamera } from '../hooks/useMapCamera';
import { useMapView } from '../hooks/useMapView';
import { HOME_BOUNDS } from '../mapView';

// The usual heights of the controls, with room for half a marker.
const TOOLBAR_CLEARANCE = 132;
const CARD_CLEARANCE = 230;

type Props = {
  viewport: Size;
};

/** One map with its camera, and the controls that float over its lower edge. */
export default function InteractiveMap({ viewport }: Props) {
  const insets = useSafeAreaInsets();
  const { mapId, subject, selectedMarker, targetBounds } = useMapView();
  const padding = {
    top: insets.top + TOOLBAR_CLEARANCE,
    bottom: subject || selectedMarker ? CARD_CLEARANCE : SPACING.xxl,
    horizontal: targetBounds ? SPACING.xxl : SPACING.sm,
  };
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
