import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import { getMapColors } from '../../../constants/mapColors';
import { RADIUS } from '../../../constants/theme';
import { useActivePack } from '../../../context/PackContext';
import { useTheme } from '../../../context/ThemeContext';
import type { WorldMap } from '../../../data/schema/map';
import type { Size } from '../camera';
import type { Point } from '../coordinates';
import type { MapCamera } from '../hooks/useMapCamera';
import { useViewportPadding } from '../hooks/useViewportPadding';
import {
  createRegionLabels,
  LABEL_HEIGHT,
  MAX_LABEL_WIDTH,
  placeRegionLabels,
} from '../regionLabels';
import MapAnchor from './MapAnchor';

type Props = {
  worldMap: WorldMap;
  /** The labels keep clear of these. */
  pins: readonly Point[];
  camera: MapCamera;
  viewport: Size;
};

export default function RegionLabelLayer({ worldMap, pins, camera, viewport }: Props) {
  const { pack, texts } = useActivePack();
  const { labelSurface } = getMapColors(useTheme());
  const padding = useViewportPadding();
  const labels = useMemo(
    () => createRegionLabels(pack.getTable('regions'), worldMap, texts),
    [pack, worldMap, texts],
  );
  const placedLabels = placeRegionLabels(labels, pins, camera.settledCamera, viewport, padding.top);

  return placedLabels.map(({ label, shiftY }) => (
    <MapAnchor
      key={label.id}
      liveCamera={camera.liveCamera}
      position={label}
      width={MAX_LABEL_WIDTH}
      height={LABEL_HEIGHT}
      style={styles.anchor}
    >
      <View style={[styles.label, { top: shiftY, backgroundColor: labelSurface }]}>
        <AppText variant="captionBold" numberOfLines={1} maxFontSizeMultiplier={1.15}>
          {label.name}
        </AppText>
      </View>
    </MapAnchor>
  ));
}

const styles = StyleSheet.create({
  anchor: { pointerEvents: 'none' },
  label: { maxWidth: '100%', paddingHorizontal: 6, borderRadius: RADIUS.pill },
});
