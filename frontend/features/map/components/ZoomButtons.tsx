import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import IconButton from '../../../components/IconButton';
import { SPACING } from '../../../constants/theme';
import { getZoom, MAX_ZOOM, zoomCamera } from '../camera';
import type { Point } from '../coordinates';
import type { MapCamera } from '../hooks/useMapCamera';

const ZOOM_FACTOR = 2;

type Props = {
  camera: MapCamera;
  /** The position that stays fixed, in points from the centre of the viewport. */
  focalOffset: Point;
};

export default function ZoomButtons({ camera, focalOffset }: Props) {
  const { t } = useTranslation();
  const { liveCamera, settledCamera, moveCamera } = camera;
  const zoom = getZoom(settledCamera);

  function zoomByFactor(factor: number) {
    moveCamera(zoomCamera(liveCamera.get(), factor, focalOffset));
  }

  return (
    <View style={styles.buttons}>
      <IconButton
        icon="remove"
        variant="secondary"
        label={t('map.zoomOut')}
        isDisabled={zoom <= 0}
        onPress={() => zoomByFactor(1 / ZOOM_FACTOR)}
      />
      <IconButton
        icon="add"
        variant="secondary"
        label={t('map.zoomIn')}
        isDisabled={zoom >= MAX_ZOOM}
        onPress={() => zoomByFactor(ZOOM_FACTOR)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', alignSelf: 'flex-end', gap: SPACING.xs },
});
