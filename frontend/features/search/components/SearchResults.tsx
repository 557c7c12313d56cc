import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Chip from '../../../components/Chip';
import ChipBar from '../../../components/ChipBar';
import EmptyState from '../../../components/EmptyState';
import SectionHeader from '../../../components/SectionHeader';
import TextLink from '../../../components/TextLink';
import VirtualList from '../../../components/VirtualList';
import { SPACING } from '../../../constants/theme';
import { useActivePack } from '../../../context/PackContext';
import { useAndroidBack } from '../../../hooks/useAndroidBack';
import { type SearchKind, searchPack } from '../globalSearch';
import { buildResultRows, type ResultRow } from '../resultRows';
import SearchResultRow from './SearchResultRow';

const KIND_LABEL_KEYS = {
  creatures: 'tracker.categories.creature',
  items: 'tracker.categories.item',
  skills: 'screens.Skills',
  technologies: 'tracker.categories.tech',
  structures: 'search.structures',
  encounters: 'tracker.categories.boss',
} as const;

type Props = {
  query: string;
  onClear: () => void;
};

function SearchResults({ query, onClear }: Props) {
  const { t } = useTranslation();
  const { pack, texts } = useActivePack();
  const [selectedKind, setSelectedKind] = useState<SearchKind>();
  useAndroidBack(onClear);
  const groups = searchPack(pack, texts, query);
  // When the selected kind has no match for a new query, every group shows again.
  const selectedGroup = groups.find((group) => group.kind === selectedKind);

  function renderRow(row: ResultRow) {
    if (row.type === 'record') {
      return <SearchResultRow kind={row.kind} recordId={row.recordId} />;
    }
    const seeAllLink = (
      <TextLink
        label={t('items.seeAll', { total: row.matchCount })}
        onPress={() => setSelectedKind(row.kind)}
      />
    );
    return (
      <View style={styles.header}>
        <SectionHeader
          title={t(KIND_LABEL_KEYS[row.kind])}
          accessory={row.isTruncated && seeAllLink}
        />
      </View>
    );
  }

  if (groups.length === 0) {
    return (
      <EmptyState
        icon="search"
        title={t('common.noResults.title')}
        message={t('search.noResults')}
      />
    );
  }
  return (
    <>
      <View style={styles.kinds}>
        <ChipBar>
          <Chip
            role="radio"
            label={t('common.all')}
            isSelected={!selectedGroup}
            onPress={() => setSelectedKind(undefined)}
          />
          {groups.map(({ kind, records }) => (
            <Chip
              key={kind}
              role="radio"
              label={t('common.labelWithCount', {
                label: t(KIND_LABEL_KEYS[kind]),
                total: records.length,
              })}
              isSelected={kind === selectedKind}
              onPress={() => setSelectedKind(kind)}
            />
          ))}
        </ChipBar>
      </View>
      <VirtualList
        data={buildResultRows(selectedGroup ? [selectedGroup] : groups)}
        scrollResetKey={`${selectedKind}:${query}`}
        keyExtractor={(row) => row.key}
        getItemType={(row) => (row.type === 'header' ? row.type : row.kind)}
        renderItem={({ item }) => renderRow(item)}
      />
    </>
  );
}

export default memo(SearchResults);

const styles = StyleSheet.create({
  kinds: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  header: { paddingTop: SPACING.xs },
});
