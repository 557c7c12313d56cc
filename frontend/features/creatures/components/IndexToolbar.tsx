import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import IconButton from '../../../components/IconButton';
import SearchField from '../../../components/SearchField';
import Toolbar from '../../../components/Toolbar';
import { SPACING } from '../../../constants/theme';
import { useIndexStore } from '../indexStore';
import IndexFilterBar from './IndexFilterBar';
import IndexSortSheet from './IndexSortSheet';

export default function IndexToolbar() {
  const { t } = useTranslation();
  const query = useIndexStore((state) => state.query);
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);

  return (
    <Toolbar>
      <View style={styles.searchRow}>
        <SearchField
          placeholder={t('catalog.searchCreatures')}
          value={query}
          onChangeText={(text) => useIndexStore.setState({ query: text })}
          style={styles.searchField}
        />
        <IconButton
          variant="primary"
          icon="swap-vertical"
          label={t('creatures.sort.title')}
          onPress={() => setIsSortSheetOpen(true)}
        />
      </View>
      <IndexFilterBar />
      {isSortSheetOpen && <IndexSortSheet onClose={() => setIsSortSheetOpen(false)} />}
    </Toolbar>
  );
}

const styles = StyleSheet.create({
  searchRow: { flexDirection: 'row', gap: SPACING.sm },
  searchField: { flex: 1 },
});
