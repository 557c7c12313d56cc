import type { ListRenderItemInfo } from '@shopify/flash-list';
import { useMemo, useState } from 'react';

import NoResults from '../../../components/NoResults';
import VirtualList from '../../../components/VirtualList';
import { useActivePack } from '../../../context/PackContext';
import { useProgressStore } from '../../progress/progressStore';
import LevelHeader from '../components/LevelHeader';
import TechnologyChecklistRow from '../components/TechnologyChecklistRow';
import TreeToolbar from '../components/TreeToolbar';
import UnlockAllButton from '../components/UnlockAllButton';
import {
  buildTreeRows,
  EMPTY_TREE_SEARCH,
  findLevelRowIndices,
  type TreeRow,
} from '../technologyTree';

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
  const [search, setSearch] = useState(EMPTY_TREE_SEARCH);
  const rows = useMemo(
    () => buildTreeRows(pack, texts, search, progressById),
    [pack, texts, search, progressById],
  );
  // "Unlock all" is offered only while the list shows everything that it would change.
  const canUnlockAll = search.query === '' && !search.isAncientOnly;

  return (
    <>
      <TreeToolbar search={search} onChange={setSearch} />
      <VirtualList
        data={rows}
        scrollResetKey={search}
        stickyHeaderIndices={findLevelRowIndices(rows)}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={renderRow}
        ListHeaderComponent={canUnlockAll ? UnlockAllButton : null}
        ListEmptyComponent={<NoResults onReset={() => setSearch(EMPTY_TREE_SEARCH)} />}
      />
    </>
  );
}
