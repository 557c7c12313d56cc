import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import WrapRow from '../../../components/WrapRow';
import { POINT_TYPES } from '../../../constants/game';
import { SPACING } from '../../../constants/theme';
import { useRemainingTechnologies } from '../hooks/useRemainingTechnologies';
import { sumCosts } from '../technologyPoints';
import CostBadge from './CostBadge';
import PlayerLevelPicker from './PlayerLevelPicker';

export default function PointsSummary() {
  const { t } = useTranslation();
  const remainingCosts = sumCosts(useRemainingTechnologies());

  return (
    <Card style={styles.card}>
      <PlayerLevelPicker />
      <View accessible role="status" style={styles.points}>
        <AppText variant="smallBold">{t('technology.stillNeeded')}</AppText>
        <WrapRow>
          {POINT_TYPES.map((pointType) => (
            <CostBadge key={pointType} pointType={pointType} cost={remainingCosts[pointType]} />
          ))}
        </WrapRow>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.sm },
  points: { flex: 1, gap: SPACING.xs },
});
