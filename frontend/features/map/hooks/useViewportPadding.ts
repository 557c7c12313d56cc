import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../../constants/theme';
import type { ViewportPadding } from '../camera';
import { useMapView } from './useMapView';

// The usual heights of the controls, with room for half a marker.
const TOOLBAR_CLEARANCE = 132;
const CARD_CLEARANCE = 230;

export function useViewportPadding(): ViewportPadding {
  const insets = useSafeAreaInsets();
  const { subject, selectedMarker, targetBounds } = useMapView();

  return {
    top: insets.top + TOOLBAR_CLEARANCE,
    bottom: subject || selectedMarker ? CARD_CLEARANCE : SPACING.xxl,
    horizontal: targetBounds ? SPACING.xxl : SPACING.sm,
  };
}
