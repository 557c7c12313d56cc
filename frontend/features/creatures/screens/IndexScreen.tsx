import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import NoResults from '../../../components/NoResults';
import TabScreen from '../../../components/TabScreen';
import VirtualList from '../../../components/VirtualList';
import { SPACING } from '../../../constants/theme';
import CaughtSummary from '../components/CaughtSummary';
import CreatureTile from '../components/CreatureTile';
import IndexToolbar from '../components/IndexToolbar';
import { useIndexResults } from '../hooks/useIndexResults';
import { clearIndexSearch, useIndexStore } from '../indexStore';

const MIN_TILE_WIDTH = 112;
const GRID_PADDING = SPACING.md;

export default function IndexScreen() {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const indexState = useIndexStore();
  const creatures = useIndexResults();
  const columnCount = Math.max(
    2,
    Math.floor((width - 2 * GRID_PADDING) / (MIN_TILE_WIDTH * Math.max(1, fontScale))),
  );

  return (
    <TabScreen title={t('screens.Index')} accessory={<CaughtSummary />}>
      <IndexToolbar />
      <VirtualList
        data={creatures}
        numColumns={columnCount}
        scrollResetKey={indexState}
        keyExtractor={(creature) => creature.id}
        renderItem={({ item }) => <CreatureTile creature={item} />}
        ItemSeparatorComponent={null}
        ListEmptyComponent={<NoResults onReset={clearIndexSearch} />}
        contentContainerStyle={styles.grid}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: GRID_PADDING, paddingBottom: SPACING.lg },
});
