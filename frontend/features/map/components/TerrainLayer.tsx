import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { createCamera, type Size } from '../camera';
import { MAP_SIZE } from '../coordinates';
import type { MapCamera } from '../hooks/useMapCamera';
import { useMapView } from '../hooks/useMapView';
import { findSpawnAreaPath } from '../spawns';
import TerrainTile from './TerrainTile';

/** The points of sharp terrain beyond each edge of the viewport. */
const OVERSCAN = 140;
const OVERVIEW_CAMERA = createCamera({ x: MAP_SIZE / 2, y: MAP_SIZE / 2 }, 1);
const OVERVIEW_SIZE = MAP_SIZE / OVERVIEW_CAMERA.unitsPerPoint;

type Props = {
  camera: MapCamera;
  viewport: Size;
};

/**
 * Android rasterizes an Svg at its layout size and crashes on a very large one. The terrain is
 * therefore a sharp tile around the viewport, redrawn at rest, over a small tile of the whole map
 * that shows wherever a gesture moves past the sharp one.
 */
export default function TerrainLayer({ camera: { liveCamera, settledCamera }, viewport }: Props) {
  const { worldMap, subject, timeOfDay } = useMapView();
  const spawnAreaPath =
    subject?.table === 'creatures' ? findSpawnAreaPath(worldMap, subject.id, timeOfDay) : undefined;
  const drawing = { terrain: worldMap.terrain, spawnAreaPath, timeOfDay };

  const cameraStyle = useAnimatedStyle(() => {
    const { x, y, unitsPerPoint } = liveCamera.get();
    return { transform: [{ scale: 1 / unitsPerPoint }, { translateX: -x }, { translateY: -y }] };
  });

  return (
    <Animated.View
      testID="map-terrain"
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.layer, cameraStyle]}
    >
      <TerrainTile
        {...drawing}
        camera={OVERVIEW_CAMERA}
        width={OVERVIEW_SIZE}
        height={OVERVIEW_SIZE}
      />
      <TerrainTile
        {...drawing}
        camera={settledCamera}
        width={Math.ceil(viewport.width) + 2 * OVERSCAN}
        height={Math.ceil(viewport.height) + 2 * OVERSCAN}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none' },
});
