import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import IconWell from '../../../components/IconWell';
import Touchable from '../../../components/Touchable';
import { BORDER_WIDTH, SPACING } from '../../../constants/theme';
import { useTheme } from '../../../context/ThemeContext';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { AdSlotProps } from '../../../services/adSlot';
import { PROMOTIONS } from '../promotions';

/** At larger text sizes the banner would crowd out the list. */
const MAX_FONT_SCALE = 1.3;

/** The production `AdSlot`. */
export default function PromotionBanner({ placement }: AdSlotProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const { name, icon, tone, openTarget } = PROMOTIONS[placement];

  return (
    <Touchable
      role="link"
      onPress={() => openTarget(navigation)}
      style={[styles.banner, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      <IconWell icon={icon} tone={tone} size={34} />
      <View style={styles.texts}>
        <AppText variant="smallBold" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t(`ads.${name}.title`)}
        </AppText>
        <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t(`ads.${name}.message`)}
        </AppText>
      </View>
      <Badge label={t('ads.label')} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderTopWidth: BORDER_WIDTH,
  },
  texts: { flex: 1 },
});
