import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import NoResults from '../../../components/NoResults';
import SearchField from '../../../components/SearchField';
import Toolbar from '../../../components/Toolbar';
import VirtualList from '../../../components/VirtualList';
import { useActivePack } from '../../../context/PackContext';
import { useProgressStore } from '../../progress/progressStore';
import CollectedSummary from '../components/CollectedSummary';
import ItemChecklistRow from '../components/ItemChecklistRow';
import ItemFilterBar from '../components/ItemFilterBar';
import { EMPTY_ITEM_FILTERS, queryItems } from '../itemQuery';

const EMPTY_SEARCH = { query: '', filters: EMPTY_ITEM_FILTERS };

export default function ItemsScreen() {
  const { t } = useTranslation();
  const { pack, texts } = useActivePack();
  const progressById = useProgressStore((progress) => progress.item);
  const [search, setSearch] = useState(EMPTY_SEARCH);
  const matches = useMemo(
    () => queryItems(pack.getTable('items'), texts, search.query, search.filters),
    [pack, texts, search],
  );
  const missingItems = matches.filter((item) => !progressById[item.id]?.done);
  const collectedCount = matches.length - missingItems.length;

  return (
    <>
      <Toolbar>
        <SearchField
          placeholder={t('items.searchByName')}
          value={search.query}
          onChangeText={(query) => setSearch({ ...search, query })}
        />
        <ItemFilterBar
          filters={search.filters}
          onChange={(filters) => setSearch({ ...search, filters })}
        />
      </Toolbar>
      <VirtualList
        data={search.filters.isCollectedHidden ? missingItems : matches}
        scrollResetKey={search}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => <ItemChecklistRow item={item} />}
        ListHeaderComponent={
          <CollectedSummary doneCount={collectedCount} totalCount={matches.length} />
        }
        ListEmptyComponent={<NoResults onReset={() => setSearch(EMPTY_SEARCH)} />}
      />
    </>
  );
}
