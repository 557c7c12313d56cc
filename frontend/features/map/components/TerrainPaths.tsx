import { memo } from 'react';
import { Path } from 'react-native-svg';

import { getMapColors } from '../../../constants/mapColors';
import { useTheme } from '../../../context/ThemeContext';
import type { Terrain } from '../../../data/schema/map';

type Props = {
  terrain: Terrain;
};

/** Inherits its fill rule and stroke width, so that a camera change resends no path data. */
function TerrainPaths({ terrain }: Props) {
  const { biomes, shallows, hillshade } = getMapColors(useTheme());

  return (
    <>
      {terrain.shallows.map((path, index) => (
        <Path key={index} d={path} fill={shallows} />
      ))}
      {terrain.coasts.map(({ biome, path }) => (
        <Path key={biome} d={path} fill={biomes[biome].beach} stroke={biomes[biome].coastline} />
      ))}
      {terrain.grounds.map(({ biome, path }) => (
        <Path key={biome} d={path} fill={biomes[biome].ground} />
      ))}
      {terrain.relief.map(({ biome, path }, index) => (
        <Path key={index} d={path} fill={biomes[biome].relief} />
      ))}
      <Path d={terrain.hillshade} fill={hillshade} />
    </>
  );
}

export default memo(TerrainPaths);
