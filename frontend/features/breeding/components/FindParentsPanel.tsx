import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import CaughtOnlyChip from './CaughtOnlyChip';
import ParentFilterChip from './ParentFilterChip';
import ParentPairRow from './ParentPairRow';
import RestrictionNotice from './RestrictionNotice';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import EmptyState from '../../../components/EmptyState';
import NoResults from '../../../components/NoResults';
import SectionHeader from '../../../components/SectionHeader';
import VirtualList from '../../../components/VirtualList';
import WrapRow from '../../../components/WrapRow';
import { SPACING } from '../../../constants/theme';
import type { Creature } from '../../../data/schema/creature';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import SpeciesSelector from '../../roster/components/SpeciesSelector';
import { useBreedingStore } from '../breedingStore';
import { useCaughtIds } from '../hooks/useCaughtIds';
import { useRankedPairs } from '../hooks/useRankedPairs';
import { getPairKey, hasParent, isPairOwned } from '../parentPairs';

type Props = {
  child: Creature | undefined;
};

export default function FindParentsPanel({ child }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const caughtIds = useCaughtIds();
  const pairs = useRankedPairs(child?.id);
  const [isCaughtOnly, setIsCaughtOnly] = useState(false);
  const [selectedParent, setSelectedParent] = useState<Creature>();
  const visiblePairs = useMemo(
    () =>
      pairs
        .filter((pair) => !isCaughtOnly || isPairOwned(pair, caughtIds))
        .filter((pair) => !selectedParent || hasParent(pair, selectedParent.id)),
    [caughtIds, isCaughtOnly, pairs, selectedParent],
  );

  function clearFilters() {
    setIsCaughtOnly(false);
    setSelectedParent(undefined);
  }

  const header = (
    <View style={styles.header}>
      <SpeciesSelector
        label={t('breeding.child')}
        species={child}
        onChange={({ id }) => useBreedingStore.setState({ targetId: id })}
      />
      {child ? (
        <RestrictionNotice species={child} />
      ) : (
        <EmptyState
          icon="egg"
          title={t('breeding.parents.emptyTitle')}
          message={t('breeding.parents.emptyMessage')}
        >
          <Button
            variant="secondary"
            icon="flash"
            label={t('screens.BreedNow')}
            onPress={() => navigation.navigate('BreedNow')}
          />
        </EmptyState>
      )}
      {pairs.length > 1 && (
        <WrapRow>
          <CaughtOnlyChip isSelected={isCaughtOnly} onChange={setIsCaughtOnly} />
          <ParentFilterChip
            pairs={pairs}
            selectedParent={selectedParent}
            onChange={setSelectedParent}
          />
        </WrapRow>
      )}
      {pairs.length > 0 && (
        <SectionHeader
          title={t('breeding.parents.title')}
          accessory={t('breeding.pairCount', { count: visiblePairs.length })}
        />
      )}
    </View>
  );

  return (
    <VirtualList
      data={visiblePairs}
      keyExtractor={getPairKey}
      ListHeaderComponent={header}
      ListEmptyComponent={pairs.length > 0 ? <NoResults onReset={clearFilters} /> : null}
      renderItem={({ item: pair }) => (
        <Card style={styles.pairCard}>
          <ParentPairRow pair={pair} />
        </Card>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  pairCard: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
