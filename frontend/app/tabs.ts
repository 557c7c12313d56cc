import BreedingScreen from '../features/breeding/screens/BreedingScreen';
import IndexScreen from '../features/creatures/screens/IndexScreen';
import MapScreen from '../features/map/screens/MapScreen';
import MoreScreen from '../features/search/screens/MoreScreen';
import TrackerScreen from '../features/tracker/screens/TrackerScreen';

export const TABS = [
  { name: 'IndexTab', icon: 'paw', rootScreenName: 'Index', RootScreen: IndexScreen },
  { name: 'BreedingTab', icon: 'egg', rootScreenName: 'Breeding', RootScreen: BreedingScreen },
  { name: 'MapTab', icon: 'map', rootScreenName: 'Map', RootScreen: MapScreen },
  {
    name: 'TrackerTab',
    icon: 'checkmark-circle',
    rootScreenName: 'Tracker',
    RootScreen: TrackerScreen,
  },
  { name: 'MoreTab', icon: 'grid', rootScreenName: 'More', RootScreen: MoreScreen },
] as const;

export type TabDefinition = (typeof TABS)[number];
