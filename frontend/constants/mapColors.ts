import type { Biome, TimeOfDay } from '../data/schema/map';
import type { MarkerType } from './game';
import type { Theme, ToneName } from './theme';

type BiomeColors = {
  coastline: string;
  beach: string;
  ground: string;
  /** Translucent, so that stacked relief bands deepen it. */
  relief: string;
};

type MapColors = {
  sea: string;
  /** Translucent, so that stacked bands deepen it. */
  shallows: string;
  hillshade: string;
  labelSurface: string;
  pinRing: string;
  /** Fades the terrain under a spawn area. */
  scrim: string;
  biomes: Record<Biome, BiomeColors>;
  spawnAreas: Record<TimeOfDay, { fill: string; stroke: string }>;
};

const LIGHT_MAP_COLORS: MapColors = {
  sea: '#9FD6E8',
  shallows: '#EAFBFA55',
  hillshade: '#17468F24',
  labelSurface: '#FFFEF5C4',
  pinRing: '#FFFFFF',
  scrim: '#FFFFFF38',
  biomes: {
    grassland: { coastline: '#8FAE7A', beach: '#F4ECC4', ground: '#BDE294', relief: '#4F944024' },
    forest: { coastline: '#7FA574', beach: '#F4ECC4', ground: '#A9DA92', relief: '#37804A1F' },
    desert: { coastline: '#C4A869', beach: '#FBF0CE', ground: '#F7E1A4', relief: '#D193432B' },
    snow: { coastline: '#86AECB', beach: '#E6F2FA', ground: '#C5DFF5', relief: '#FFFFFF47' },
    volcano: { coastline: '#94705F', beach: '#DCC0A8', ground: '#CDA08A', relief: '#7A352A24' },
    sakura: { coastline: '#C795A8', beach: '#FCEBE0', ground: '#F9D2E0', relief: '#DE6F9F2B' },
    feybreak: { coastline: '#8E7DB5', beach: '#E8DEF0', ground: '#CBB9EC', relief: '#6547AD1C' },
    sunreach: { coastline: '#B8A75E', beach: '#FFFDF0', ground: '#F1F0BC', relief: '#A9C85A59' },
    worldTree: { coastline: '#5F9C86', beach: '#E9F3D2', ground: '#D3EDAE', relief: '#1F8C742B' },
  },
  spawnAreas: {
    day: { fill: '#FF6A148F', stroke: '#B8430A' },
    night: { fill: '#4338CA80', stroke: '#2F2699' },
  },
};

const DARK_MAP_COLORS: MapColors = {
  sea: '#142C38',
  shallows: '#3A819933',
  hillshade: '#050A1A3D',
  labelSurface: '#1F1A14C4',
  pinRing: '#BFAF96',
  scrim: '#0B171E47',
  biomes: {
    grassland: { coastline: '#0F222B', beach: '#85835C', ground: '#5A7F4A', relief: '#1F451F26' },
    forest: { coastline: '#0F222B', beach: '#85835C', ground: '#4E7B4D', relief: '#173D2421' },
    desert: { coastline: '#0F222B', beach: '#B09E6E', ground: '#A38E58', relief: '#6645192E' },
    snow: { coastline: '#0F222B', beach: '#7C93A8', ground: '#6C89A6', relief: '#DCEEFF29' },
    volcano: { coastline: '#0F222B', beach: '#85695A', ground: '#7A5648', relief: '#3D151224' },
    sakura: { coastline: '#0F222B', beach: '#A68A8A', ground: '#A07488', relief: '#6B2C4E2E' },
    feybreak: { coastline: '#0F222B', beach: '#7D7394', ground: '#6C5C99', relief: '#2A1B5726' },
    sunreach: { coastline: '#0F222B', beach: '#B0AE92', ground: '#999966', relief: '#5C7A3359' },
    worldTree: { coastline: '#0F222B', beach: '#7F9470', ground: '#6A9463', relief: '#0B454033' },
  },
  spawnAreas: {
    day: { fill: '#FF8F338F', stroke: '#FFD2A1' },
    night: { fill: '#8F8AFF99', stroke: '#DAD8FF' },
  },
};

export function getMapColors({ isDark }: Theme): MapColors {
  return isDark ? DARK_MAP_COLORS : LIGHT_MAP_COLORS;
}

export const MARKER_SHADOW = '0 2px 4px rgba(31, 26, 20, 0.3)';

export const MARKER_TONES: Record<MarkerType, ToneName> = {
  spawn: 'Leaf',
  tower: 'Dark',
  fieldBoss: 'Fire',
  dungeon: 'Normal',
  merchant: 'Electricity',
  npc: 'Ice',
  resource: 'Earth',
  fastTravel: 'Water',
  effigy: 'Leaf',
  egg: 'Dragon',
  chest: 'Electricity',
  skillFruit: 'Fire',
};
