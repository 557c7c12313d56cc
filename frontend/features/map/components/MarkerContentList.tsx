import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import AppText from '../../../components/AppText';
import VirtualList from '../../../components/VirtualList';
import { BORDER_WIDTH, MIN_TOUCH_SIZE, SPACING } from '../../../constants/theme';
import { useTheme } from '../../../context/ThemeContext';
import type { ContentEntry } from '../markerContents';
import MarkerContentRow from './MarkerContentRow';

const ROW_HEIGHT = MIN_TOUCH_SIZE + SPACING.sm;
const MAX_WINDOW_SHARE = 0.22;

type Props = {
  title: string;
  entries: readonly ContentEntry[];
};

export default function MarkerContentList({ title, entries }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const windowHeight = useWindowDimensions().height;
  const height = Math.min(entries.length * ROW_HEIGHT, windowHeight * MAX_WINDOW_SHARE);

  return (
    <>
      <View style={[styles.header, { borderColor: colors.border }]}>
        <AppText variant="smallBold" color="textMuted" role="heading">
          {t('common.labelWithCount', { label: title, total: entries.length })}
        </AppText>
      </View>
      <View style={[styles.list, { height }]}>
        <VirtualList
          data={entries}
          contentContainerStyle={styles.listContent}
          renderItem={({ item }) => <MarkerContentRow entry={item} />}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.sm, borderTopWidth: BORDER_WIDTH },
  list: { flexShrink: 1 },
  listContent: { padding: 0 },
});
