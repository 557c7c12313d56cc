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
  const items = useMemo(
    () => queryItems(pack.getTable('items'), texts, { ...search, progressById }),
    [pack, texts, search, progressById],
  );
  const collectedCount = items.filter((item) => progressById[item.id]?.done).length;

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
        data={items}
        scrollResetKey={search}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => <ItemChecklistRow item={item} />}
        ListHeaderComponent={
          <CollectedSummary doneCount={collectedCount} totalCount={items.length} />
        }
        ListEmptyComponent={<NoResults onReset={() => setSearch(EMPTY_SEARCH)} />}
      />
    </>
  );
}
