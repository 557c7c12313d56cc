import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import IconButton from '../../../components/IconButton';
import Touchable from '../../../components/Touchable';
import { BORDER_WIDTH, RADIUS, SPACING } from '../../../constants/theme';
import { useTheme } from '../../../context/ThemeContext';
import FilterSheet from './FilterSheet';
import MapChips from './MapChips';

export default function MapToolbar() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [sheetMode, setSheetMode] = useState<'search' | 'filter'>();

  return (
    <View style={[styles.toolbar, { paddingTop: insets.top + SPACING.md }]}>
      <View style={styles.row}>
        <Touchable
          aria-label={t('map.search')}
          onPress={() => setSheetMode('search')}
          style={[styles.search, { backgroundColor: colors.surface, borderColor: colors.border }]}
        >
          <Icon name="search" size={18} />
          <AppText color="textMuted" numberOfLines={1} style={styles.placeholder}>
            {t('map.search')}
          </AppText>
        </Touchable>
        <IconButton
          icon="layers"
          variant="primary"
          label={t('map.filters')}
          onPress={() => setSheetMode('filter')}
        />
      </View>
      <MapChips />
      {sheetMode && <FilterSheet mode={sheetMode} onClose={() => setSheetMode(undefined)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // It precedes the map for screen readers and is drawn above it.
  toolbar: { zIndex: 1, gap: SPACING.xs, paddingHorizontal: SPACING.lg, pointerEvents: 'box-none' },
  row: { flexDirection: 'row', gap: SPACING.sm },
  search: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADIUS.control,
  },
  placeholder: { flex: 1 },
});
