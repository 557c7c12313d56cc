import { useTranslation } from 'react-i18next';

import EmptyState from '../../../components/EmptyState';
import Notice from '../../../components/Notice';
import ScrollContent from '../../../components/ScrollContent';
import SpeciesSelector from '../../roster/components/SpeciesSelector';
import { useBreedingStore } from '../breedingStore';
import { findChildren } from '../breedingTable';
import { useBreedingTable, useSpecies } from '../hooks/useBreedingTable';
import ChildCard from './ChildCard';

export default function FindChildPanel() {
  const { t } = useTranslation();
  const breedingTable = useBreedingTable();
  const parentA = useSpecies(useBreedingStore((state) => state.parentAId));
  const parentB = useSpecies(useBreedingStore((state) => state.parentBId));
  const combos = parentA && parentB ? findChildren(breedingTable, parentA.id, parentB.id) : [];

  return (
    <ScrollContent>
      <SpeciesSelector
        label={t('breeding.firstParent')}
        species={parentA}
        onChange={({ id }) => useBreedingStore.setState({ parentAId: id })}
      />
      <SpeciesSelector
        label={t('breeding.secondParent')}
        species={parentB}
        onChange={({ id }) => useBreedingStore.setState({ parentBId: id })}
      />
      {combos.length === 0 && (
        <EmptyState
          icon="egg"
          title={t('breeding.result.emptyTitle')}
          message={t('breeding.result.emptyMessage')}
        />
      )}
      {combos.length > 1 && <Notice icon="male-female" message={t('breeding.result.byGender')} />}
      {combos.map((combo) => (
        <ChildCard key={combo.child} combo={combo} />
      ))}
    </ScrollContent>
  );
}
