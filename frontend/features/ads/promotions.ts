import type { IconName } from '../../components/Icon';
import type { ToneName } from '../../constants/theme';
import { openBreeding, openMap } from '../../hooks/useAppNavigation';
import type { AdPlacement } from '../../services/adSlot';
import type { AppNavigation } from '../../types/navigation';
import { openStoreSheet } from '../purchases/storeSheetStore';

type Promotion = {
  name: 'pro' | 'map' | 'bases' | 'breeding' | 'servers';
  icon: IconName;
  tone: ToneName;
  openTarget: (navigation: AppNavigation) => void;
};

/** The ads ship with the app, so they work offline and involve no ad network or tracking. */
export const PROMOTIONS: Record<AdPlacement, Promotion> = {
  Index: { name: 'pro', icon: 'sparkles', tone: 'Electricity', openTarget: openStoreSheet },
  Items: {
    name: 'map',
    icon: 'map',
    tone: 'Water',
    openTarget: (navigation) => openMap(navigation, undefined),
  },
  Technologies: {
    name: 'bases',
    icon: 'home',
    tone: 'Leaf',
    openTarget: (navigation) => navigation.navigate('Bases'),
  },
  Skills: {
    name: 'breeding',
    icon: 'egg',
    tone: 'Dragon',
    openTarget: (navigation) => openBreeding(navigation, { mode: 'chain' }),
  },
  Encounters: {
    name: 'servers',
    icon: 'server',
    tone: 'Ice',
    openTarget: (navigation) => navigation.navigate('Servers'),
  },
};
