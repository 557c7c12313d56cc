import { useNavigation } from '@react-navigation/native';

import type { AppNavigation, StackParamList } from '../types/navigation';

export const useAppNavigation = useNavigation<AppNavigation>;

/** Switches to the Map tab and fits it to one subject. */
export function openMap(navigation: AppNavigation, params: StackParamList['Map']): void {
  navigation.navigate('MapTab', { screen: 'Map', params, pop: true });
}

/** Switches to the Breeding tab with a mode and creature preset. */
export function openBreeding(navigation: AppNavigation, params: StackParamList['Breeding']): void {
  navigation.navigate('BreedingTab', { screen: 'Breeding', params, pop: true });
}
