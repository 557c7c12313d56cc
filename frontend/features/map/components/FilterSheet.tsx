import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import NoResults from '../../../components/NoResults';
import SearchField from '../../../components/SearchField';
import Sheet from '../../../components/Sheet';
import Toolbar from '../../../components/Toolbar';
import VirtualList from '../../../components/VirtualList';
import { useActivePack } from '../../../context/PackContext';
import {
  DEFAULT_MAP_FILTER,
  type MapFilter,
  updateMapFilter,
  useMapFilterStore,
} from '../mapFilterStore';
import type { MapSubject } from '../mapView';
import { showSubject } from '../mapViewStore';
import { searchSubjects } from '../subjectSearch';
import FilterOptions from './FilterOptions';
import SubjectRow from './SubjectRow';

type Props = {
  /** Until something is typed, `search` lists every subject and `filter` the marker types. */
  mode: 'search' | 'filter';
  onClose: () => void;
};

export default function FilterSheet({ mode, onClose }: Props) {
  const { t } = useTranslation();
  const { pack, texts } = useActivePack();
  const [query, setQuery] = useState('');
  const appliedFilter = useMapFilterStore();
  const [draftFilter, setDraftFilter] = useState<MapFilter>();
  const isSearching = mode === 'search' || query.trim() !== '';

  // Applying a filter can index thousands of markers, which is too slow to repeat for each checkbox.
  function closeSheet() {
    if (draftFilter) {
      updateMapFilter(draftFilter);
    }
    onClose();
  }

  function selectSubject(subject: MapSubject) {
    closeSheet();
    showSubject(pack, subject);
  }

  const footer = (
    <ButtonRow>
      <Button
        label={t('map.reset')}
        variant="secondary"
        onPress={() => setDraftFilter(DEFAULT_MAP_FILTER)}
      />
      <Button label={t('common.done')} onPress={closeSheet} />
    </ButtonRow>
  );

  return (
    <Sheet
      title={t('common.showOnMap')}
      layout="list"
      footer={!isSearching && footer}
      onClose={closeSheet}
    >
      <Toolbar>
        <SearchField
          placeholder={t('map.search')}
          value={query}
          onChangeText={setQuery}
          autoFocus={mode === 'search'}
        />
      </Toolbar>
      {isSearching ? (
        <VirtualList
          data={searchSubjects(pack, texts, query)}
          scrollResetKey={query}
          keyExtractor={({ table, id }) => `${table}:${id}`}
          getItemType={({ table }) => table}
          ListEmptyComponent={<NoResults onReset={() => setQuery('')} />}
          renderItem={({ item: subject }) => (
            <SubjectRow subject={subject} onPress={() => selectSubject(subject)} />
          )}
        />
      ) : (
        <FilterOptions filter={draftFilter ?? appliedFilter} onChange={setDraftFilter} />
      )}
    </Sheet>
  );
}
