import { memo } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { getMapColors } from '../../../constants/mapColors';
import { useTheme } from '../../../context/ThemeContext';
import type { Terrain, TimeOfDay } from '../../../data/schema/map';
import { type Camera, getVisibleBounds } from '../camera';
import { getCenteredLayout } from './centeredLayout';
import TerrainPaths from './TerrainPaths';

const OUTLINE_POINTS = 1.5;
/** Keeps outlines thin when a gesture magnifies a tile that was drawn zoomed out. */
const MAX_OUTLINE_UNITS = 10;

type Props = {
  terrain: Terrain;
  spawnAreaPath?: string;
  timeOfDay: TimeOfDay;
  camera: Camera;
  /** Whole points, because react-native-svg truncates its size. */
  width: number;
  height: number;
};

/**
 * Draws what `camera` sees, and transforms itself into map units. The transform and the `viewBox`
 * change in the same commit, so a redraw never shifts the picture.
 */
function TerrainTile({ terrain, spawnAreaPath, timeOfDay, camera, width, height }: Props) {
  const { sea, scrim, spawnAreas } = getMapColors(useTheme());
  const { minX, maxX, minY, maxY } = getVisibleBounds(camera, { width, height }, 0);
  const { x, y, unitsPerPoint } = camera;
  const outlineWidth = Math.min(OUTLINE_POINTS * unitsPerPoint, MAX_OUTLINE_UNITS);
  const transform = [{ translateX: x }, { translateY: y }, { scale: unitsPerPoint }];

  return (
    <View style={[getCenteredLayout(width, height), { backgroundColor: sea, transform }]}>
      <Svg width={width} height={height} viewBox={`${minX} ${minY} ${maxX - minX} ${maxY - minY}`}>
        <G fillRule="evenodd" strokeWidth={outlineWidth} strokeLinejoin="round">
          <TerrainPaths terrain={terrain} />
          {spawnAreaPath !== undefined && (
            <>
              <Rect x={minX} y={minY} width={maxX - minX} height={maxY - minY} fill={scrim} />
              <Path
                testID={`spawn-area-${timeOfDay}`}
                d={spawnAreaPath}
                {...spawnAreas[timeOfDay]}
              />
            </>
          )}
        </G>
      </Svg>
    </View>
  );
}

export default memo(TerrainTile);
