import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Icon, { type IconName } from '../../../components/Icon';
import { type ColorName, SPACING } from '../../../constants/theme';
import { useTheme } from '../../../context/ThemeContext';
import { type Matchup, rateAdvantage, type Rating } from '../matchup';

const RATING_STYLES: Record<Rating, { icon: IconName; color: ColorName }> = {
  strong: { icon: 'arrow-up-circle', color: 'success' },
  even: { icon: 'remove-circle', color: 'textMuted' },
  weak: { icon: 'arrow-down-circle', color: 'danger' },
};

type Props = {
  matchup: Matchup;
};

export default function RatingLabel({ matchup }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const rating = rateAdvantage(matchup.advantage);
  const { icon, color } = RATING_STYLES[rating];

  return (
    <View style={styles.row}>
      <Icon name={icon} size={16} color={colors[color]} />
      <AppText variant="smallBold" color={color} style={styles.label}>
        {t(`bossTeam.ratings.${rating}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  label: { flexShrink: 1 },
});
