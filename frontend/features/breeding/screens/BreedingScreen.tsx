import { useRoute } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

import SegmentedControl from '../../../components/SegmentedControl';
import TabScreen from '../../../components/TabScreen';
import Toolbar from '../../../components/Toolbar';
import type { ScreenProps } from '../../../types/navigation';
import { applyBreedingPreset, BREEDING_MODES, useBreedingStore } from '../breedingStore';
import ChainPanel from '../components/chain/ChainPanel';
import FindChildPanel from '../components/FindChildPanel';
import FindParentsPanel from '../components/FindParentsPanel';
import HeaderActions from '../components/HeaderActions';
import { useSpecies } from '../hooks/useBreedingTable';

export default function BreedingScreen() {
  const { t } = useTranslation();
  const route = useRoute<ScreenProps<'Breeding'>['route']>();
  const mode = useBreedingStore((state) => state.mode);
  const target = useSpecies(useBreedingStore((state) => state.targetId));

  useLayoutEffect(() => {
    if (route.params) {
      applyBreedingPreset(route.params);
    }
  }, [route.params]);

  return (
    <TabScreen title={t('screens.Breeding')} accessory={<HeaderActions />}>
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
