import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import TonedPortrait from '../../../components/TonedPortrait';
import Touchable from '../../../components/Touchable';
import { HUB_GLYPHS, type HubScreenName } from '../../../constants/glyphs/hubGlyphs';
import {
  BORDER_WIDTH,
  BUTTON_EDGE_WIDTH,
  RADIUS,
  SPACING,
  type ToneName,
} from '../../../constants/theme';
import { useTheme } from '../../../context/ThemeContext';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useIsNarrowScreen } from '../../../hooks/useIsNarrowScreen';
import type { ProgressKind } from '../../progress/progress';
import HubProgress from './HubProgress';

type Props = {
  screenName: HubScreenName;
  tone: ToneName;
  /** Adds the completion bar of this tracker category. */
  progressKind?: ProgressKind;
};

export default function HubTile({ screenName, tone, progressKind }: Props) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const navigation = useAppNavigation();
  const titleVariant = useIsNarrowScreen() ? 'bodyBold' : 'heading';

  return (
    <Touchable
      onPress={() => navigation.navigate(screenName)}
      style={[styles.tile, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      <View style={styles.header}>
        <TonedPortrait glyph={HUB_GLYPHS[screenName]} tone={tone} size={56} />
        <Icon name="chevron-forward" size={18} />
      </View>
      <View style={styles.labels}>
        <AppText variant={titleVariant} maxFontSizeMultiplier={1.3}>
          {t(`screens.${screenName}`)}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {t(`search.hub.${screenName}`)}
        </AppText>
      </View>
      {progressKind && <HubProgress kind={progressKind} color={tones[tone].text} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderWidth: BORDER_WIDTH,
    borderBottomWidth: BUTTON_EDGE_WIDTH,
    borderRadius: RADIUS.card,
  },
  header: { flexDirection: 'row', justifyContent: 'space-between' },
  labels: { flexGrow: 1 },
});
