import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import FilterOptions from './FilterOptions';
import SubjectRow from './SubjectRow';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import NoResults from '../../../components/NoResults';
import SearchField from '../../../components/SearchField';
import Sheet from '../../../components/Sheet';
import Toolbar from '../../../components/Toolbar';
import VirtualList from '../../../components/VirtualList';
import { useActivePack } from '../../../context/PackContext';
import { DEFAULT_MAP_FILTER, updateMapFilter } from '../mapFilterStore';
import type { MapSubject } from '../mapView';
import { showSubject } from '../mapViewStore';
import { searchSubjects } from '../subjectSearch';

type Props = {
  /** Until something is typed, `search` lists every subject and `filter` the marker types. */
  mode: 'search' | 'filter';
  onClose: () => void;
};

export default function FilterSheet({ mode, onClose }: Props) {
  const { t } = useTranslation();
  const { pack, texts } = useActivePack();
  const [query, setQuery] = useState('');
  const isSearching = mode === 'search' || query.trim() !== '';

  function selectSubject(subject: MapSubject) {
    onClose();
    showSubject(pack, subject);
  }

  const footer = (
    <ButtonRow>
      <Button
        label={t('map.reset')}
        variant="secondary"
        onPress={() => updateMapFilter(DEFAULT_MAP_FILTER)}
      />
      <Button label={t('common.done')} onPress={onClose} />
    </ButtonRow>
  );

  return (
    <Sheet
      title={t('common.showOnMap')}
      layout="list"
      footer={!isSearching && footer}
      onClose={onClose}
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
        <FilterOptions />
      )}
    </Sheet>
  );
}
