import { useRoute } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import IconButton from '../../../components/IconButton';
import SegmentedControl from '../../../components/SegmentedControl';
import TabScreen from '../../../components/TabScreen';
import Toolbar from '../../../components/Toolbar';
import { SPACING } from '../../../constants/theme';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { ScreenProps } from '../../../types/navigation';
import { applyBreedingPreset, BREEDING_MODES, useBreedingStore } from '../breedingStore';
import ChainPanel from '../components/chain/ChainPanel';
import FindChildPanel from '../components/FindChildPanel';
import FindParentsPanel from '../components/FindParentsPanel';
import { useSpecies } from '../hooks/useBreedingTable';

const SHORTCUTS = [
  { screenName: 'BreedNow', icon: 'flash-outline' },
  { screenName: 'Roster', icon: 'male-female-outline' },
  { screenName: 'SavedChains', icon: 'bookmarks-outline' },
] as const;

export default function BreedingScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const route = useRoute<ScreenProps<'Breeding'>['route']>();
  const mode = useBreedingStore((state) => state.mode);
  const target = useSpecies(useBreedingStore((state) => state.targetId));

  useLayoutEffect(() => {
    if (route.params) {
      applyBreedingPreset(route.params);
    }
  }, [route.params]);

  const shortcuts = (
    <View style={styles.shortcuts}>
      {SHORTCUTS.map(({ screenName, icon }) => (
        <IconButton
          key={screenName}
          icon={icon}
          label={t(`screens.${screenName}`)}
          onPress={() => navigation.navigate(screenName)}
        />
      ))}
    </View>
  );

  return (
    <TabScreen title={t('screens.Breeding')} accessory={shortcuts}>
      <Toolbar>
        <SegmentedControl
          options={BREEDING_MODES.map((value) => ({ value, label: t(`breeding.modes.${value}`) }))}
          selectedValue={mode}
          onChange={(value) => useBreedingStore.setState({ mode: value })}
        />
      </Toolbar>
      {mode === 'parents' && <FindParentsPanel key={target?.id} child={target} />}
      {mode === 'child' && <FindChildPanel />}
      {mode === 'chain' && <ChainPanel target={target} />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  shortcuts: { flexDirection: 'row', marginRight: -SPACING.sm },
});
