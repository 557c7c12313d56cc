import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../../components/EmptyState';
import IconButton from '../../../components/IconButton';
import NoResults from '../../../components/NoResults';
import TabScreen from '../../../components/TabScreen';
import VirtualList from '../../../components/VirtualList';
import type { ProgressKind } from '../../progress/progress';
import MissingRow from '../components/MissingRow';
import MissingSearchBar from '../components/MissingSearchBar';
import TrackerSummary from '../components/TrackerSummary';
import { useMissingRecords } from '../hooks/useMissingRecords';

export default function TrackerScreen() {
  const { t } = useTranslation();
  const [kind, setKind] = useState<ProgressKind>('creature');
  const [isSearching, setIsSearching] = useState(false);
  const [query, setQuery] = useState('');
  const missingRecords = useMissingRecords(kind, query);

  function toggleSearch() {
    setIsSearching(!isSearching);
    setQuery('');
  }

  return (
    <TabScreen
      title={t('screens.Tracker')}
      accessory={
        <IconButton
          icon={isSearching ? 'close' : 'search'}
          label={isSearching ? t('common.close') : t('tracker.search')}
          onPress={toggleSearch}
        />
      }
    >
      {isSearching && (
        <MissingSearchBar
          query={query}
          onChangeQuery={setQuery}
          selectedKind={kind}
          onSelectKind={setKind}
          onClose={toggleSearch}
        />
      )}
      <VirtualList
        data={missingRecords}
        scrollResetKey={isSearching && `${kind}:${query}`}
        keyExtractor={(record) => record.id}
        renderItem={({ item }) => <MissingRow kind={kind} refId={item.id} />}
        // A search hides the summary, so that its results fit above the keyboard.
        ListHeaderComponent={
          isSearching ? null : <TrackerSummary selectedKind={kind} onSelectKind={setKind} />
        }
        ListEmptyComponent={
          query === '' ? (
            <EmptyState
              icon="trophy"
              tone="success"
              title={t('tracker.categoryComplete.title')}
              message={t('tracker.categoryComplete.message')}
            />
          ) : (
            <NoResults onReset={() => setQuery('')} />
          )
        }
      />
    </TabScreen>
  );
}
