import type { ListRenderItemInfo } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import NoResults from '../../../components/NoResults';
import VirtualList from '../../../components/VirtualList';
import { SPACING } from '../../../constants/theme';
import { useActivePack } from '../../../context/PackContext';
import { useProgressStore } from '../../progress/progressStore';
import LevelHeader from '../components/LevelHeader';
import PointsSummary from '../components/PointsSummary';
import TechnologyChecklistRow from '../components/TechnologyChecklistRow';
import TreeToolbar from '../components/TreeToolbar';
import UnlockAllButton from '../components/UnlockAllButton';
import { usePlayerLevel } from '../playerLevelStore';
import {
  buildTreeRows,
  EMPTY_TREE_SEARCH,
  findLevelRowIndices,
  type TreeRow,
} from '../technologyTree';

/** In a lower window, a pinned points summary would leave room for only two rows. */
const MIN_HEIGHT_FOR_PINNED_SUMMARY = 700;

function renderRow({ item: row, target }: ListRenderItemInfo<TreeRow>) {
  if (row.type === 'technology') {
    return <TechnologyChecklistRow technology={row.technology} />;
  }
  return (
    <LevelHeader
      level={row.level}
      completion={row.completion}
      isSticky={target === 'StickyHeader'}
    />
  );
}

export default function TechnologiesScreen() {
  const { pack, texts } = useActivePack();
  const progressById = useProgressStore((progress) => progress.tech);
  const playerLevel = usePlayerLevel();
  const { height, fontScale } = useWindowDimensions();
  const [search, setSearch] = useState(EMPTY_TREE_SEARCH);
  const rows = useMemo(
    () => buildTreeRows(pack, texts, search, { progressById, playerLevel }),
    [pack, texts, search, progressById, playerLevel],
  );
  // "Unlock all" is offered only while the list shows everything that it would change.
  const canUnlockAll = search.query === '' && !search.isAncientOnly && !search.isLowerLevelHidden;
  const isSummaryPinned = height / fontScale >= MIN_HEIGHT_FOR_PINNED_SUMMARY;
  // During a search, the results need this space above the keyboard.
  const summary = search.query === '' && <PointsSummary />;

  return (
    <>
      <TreeToolbar search={search} onChange={setSearch}>
        {isSummaryPinned && summary}
      </TreeToolbar>
      <VirtualList
        data={rows}
        scrollResetKey={search}
        stickyHeaderIndices={findLevelRowIndices(rows)}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={renderRow}
        ListHeaderComponent={
          <View style={styles.header}>
            {!isSummaryPinned && summary}
            {canUnlockAll && <UnlockAllButton />}
          </View>
        }
        ListEmptyComponent={<NoResults onReset={() => setSearch(EMPTY_TREE_SEARCH)} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
});
