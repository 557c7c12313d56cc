import { useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { getMapColors } from '../../../constants/mapColors';
import { useTheme } from '../../../context/ThemeContext';
import type { Size } from '../camera';
import InteractiveMap from '../components/InteractiveMap';
import MapToolbar from '../components/MapToolbar';
import { useMapRouteParams } from '../hooks/useMapRouteParams';
import { useMapViewStore } from '../mapViewStore';

export default function MapScreen() {
  const { sea } = getMapColors(useTheme());
  const mapId = useMapViewStore((view) => view.mapId);
  const [viewport, setViewport] = useState<Size>();
  useMapRouteParams();

  function handleLayout({ nativeEvent }: LayoutChangeEvent) {
    const { width, height } = nativeEvent.layout;
    // A hidden screen can report an empty layout.
    if (width > 0 && height > 0) {
      setViewport({ width, height });
    }
  }

  return (
    <View
      testID="map-screen"
      onLayout={handleLayout}
      style={[styles.screen, { backgroundColor: sea }]}
    >
      <MapToolbar />
      {viewport && <InteractiveMap key={mapId} viewport={viewport} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
