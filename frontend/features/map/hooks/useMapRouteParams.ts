import { useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components/overlay/overlayStore';
import { useActivePack } from '../../../context/PackContext';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { ScreenProps } from '../../../types/navigation';
import { replaceMapView } from '../mapViewStore';
import { findRouteView } from '../routeView';

/** Applies the route's parameters and then clears them, so that the same link works again. */
export function useMapRouteParams(): void {
  const { t } = useTranslation();
  const { pack } = useActivePack();
  const navigation = useAppNavigation();
  const { params } = useRoute<ScreenProps<'Map'>['route']>();

  useEffect(() => {
    if (!params || !Object.values(params).some(Boolean)) {
      return;
    }
    const view = findRouteView(pack, params);
    if (view) {
      replaceMapView(view);
    } else {
      showToast({ message: t('map.notOnMap'), tone: 'danger' });
    }
    navigation.replaceParams({});
  }, [params, pack, navigation, t]);
}
