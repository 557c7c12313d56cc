import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import EmptyState from '../../../components/EmptyState';
import NoResults from '../../../components/NoResults';
import SectionHeader from '../../../components/SectionHeader';
import ToggleChip from '../../../components/ToggleChip';
import VirtualList from '../../../components/VirtualList';
import WrapRow from '../../../components/WrapRow';
import { SPACING } from '../../../constants/theme';
import type { Creature } from '../../../data/schema/creature';
import SpeciesSelector from '../../roster/components/SpeciesSelector';
import { useBreedingStore } from '../breedingStore';
import { useCaughtIds } from '../hooks/useCaughtIds';
import { useRankedPairs } from '../hooks/useRankedPairs';
import { getPairKey, hasParent, isPairOwned } from '../parentPairs';
import ParentFilterChip from './ParentFilterChip';
import ParentPairCard from './ParentPairCard';
import RestrictionNotice from './RestrictionNotice';
import ToolLinks from './ToolLinks';

type Props = {
  child: Creature | undefined;
};

export default function FindParentsPanel({ child }: Props) {
  const { t } = useTranslation();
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
        <>
          <EmptyState
            icon="egg"
            title={t('breeding.parents.emptyTitle')}
            message={t('breeding.parents.emptyMessage')}
          />
          <SectionHeader title={t('breeding.tools.title')} />
          <ToolLinks />
        </>
      )}
      {pairs.length > 1 && (
        <WrapRow>
          <ToggleChip
            label={t('breeding.caughtOnly')}
            isSelected={isCaughtOnly}
            onChange={setIsCaughtOnly}
          />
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
      renderItem={({ item }) => <ParentPairCard pair={item} />}
      ListHeaderComponent={header}
      ListEmptyComponent={pairs.length > 0 ? <NoResults onReset={clearFilters} /> : null}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingBottom: SPACING.sm },
});
