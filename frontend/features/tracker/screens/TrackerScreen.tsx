import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import EmptyState from '../../../components/EmptyState';
import IconButton from '../../../components/IconButton';
import NoResults from '../../../components/NoResults';
import SectionHeader from '../../../components/SectionHeader';
import TabScreen from '../../../components/TabScreen';
import TextLink from '../../../components/TextLink';
import VirtualList from '../../../components/VirtualList';
import { SPACING } from '../../../constants/theme';
import { useActivePack } from '../../../context/PackContext';
import { searchByName } from '../../../data/nameSearch';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { getTrackedRecords } from '../../progress/completion';
import type { ProgressKind } from '../../progress/progress';
import { useProgressStore } from '../../progress/progressStore';
import CategoriesCard from '../components/CategoriesCard';
import CompletionCard from '../components/CompletionCard';
import MissingRow from '../components/MissingRow';
import MissingSearchBar from '../components/MissingSearchBar';

export default function TrackerScreen() {
  const navigation = useAppNavigation();
  const { t } = useTranslation();
  const { pack, texts } = useActivePack();
  const [kind, setKind] = useState<ProgressKind>('creature');
  const [isSearching, setIsSearching] = useState(false);
  const [query, setQuery] = useState('');
  const progressById = useProgressStore((progress) => progress[kind]);

  const matches = useMemo(
    () => searchByName(getTrackedRecords(pack, kind), texts, query),
    [pack, kind, texts, query],
  );
  const missingRecords = matches.filter((record) => !progressById[record.id]?.done);

  function toggleSearch() {
    setIsSearching(!isSearching);
    setQuery('');
  }

  // A search hides the summary, so that its results fit above the keyboard.
  const summary = (
    <View style={styles.summary}>
      <CompletionCard />
      <CategoriesCard selectedKind={kind} onSelect={setKind} />
      <SectionHeader
        title={t('tracker.missing')}
        accessory={
          kind === 'creature' ? (
            <TextLink
              label={t('screens.BreedNow')}
              onPress={() => navigation.navigate('BreedNow')}
            />
          ) : (
            t(`tracker.categories.${kind}`)
          )
        }
      />
    </View>
  );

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
        />
      )}
      <VirtualList
        data={missingRecords}
        scrollResetKey={isSearching && `${kind}:${query}`}
        keyExtractor={(record) => record.id}
        renderItem={({ item }) => <MissingRow kind={kind} refId={item.id} />}
        ListHeaderComponent={isSearching ? null : summary}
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

const styles = StyleSheet.create({
  summary: { gap: SPACING.md, marginBottom: SPACING.sm },
});
