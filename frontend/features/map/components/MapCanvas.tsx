import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { Size } from '../camera';
import type { MapCamera } from '../hooks/useMapCamera';
import { useMapGesture } from '../hooks/useMapGesture';
import { clearSelection } from '../mapViewStore';
import PinLayer from './PinLayer';
import TerrainLayer from './TerrainLayer';

type Props = {
  camera: MapCamera;
  viewport: Size;
};

export default function MapCanvas({ camera, viewport }: Props) {
  const gesture = useMapGesture(camera, viewport);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[StyleSheet.absoluteFill, styles.canvas]}>
        <TerrainLayer camera={camera} viewport={viewport} />
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={clearSelection}
          style={StyleSheet.absoluteFill}
        />
        <PinLayer camera={camera} viewport={viewport} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  canvas: { overflow: 'hidden' },
});
