import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import ProgressBar from '../../../components/ProgressBar';
import StatTile from '../../../components/StatTile';
import TileGrid from '../../../components/TileGrid';
import { STAT_NAMES, type StatName } from '../../../constants/game';
import { SPACING } from '../../../constants/theme';
import { useActivePack } from '../../../context/PackContext';
import type { Creature } from '../../../data/schema/creature';
import { getAllSpecies } from '../../../data/species';
import { useNumberFormat } from '../../../hooks/useNumberFormat';

type Props = {
  creature: Creature;
};

export default function StatsCard({ creature }: Props) {
  const { t } = useTranslation();
  const { pack } = useActivePack();
  const { formatNumber, formatPercent } = useNumberFormat();

  function getHighestValue(statName: StatName): number {
    return Math.max(
      creature.stats[statName],
      ...getAllSpecies(pack).map((species) => species.stats[statName]),
    );
  }

  return (
    <Card title={t('creatures.stats.title')}>
      <View style={styles.table}>
        {STAT_NAMES.map((statName) => (
          <View key={statName} style={styles.row}>
            <AppText variant="small" color="textMuted" style={styles.label}>
              {t(`catalog.stats.${statName}`)}
            </AppText>
            <AppText variant="bodyBold" align="right" style={styles.value}>
              {formatNumber(creature.stats[statName])}
            </AppText>
            <View style={styles.bar}>
              <ProgressBar
                label={t(`catalog.stats.${statName}`)}
                value={creature.stats[statName]}
                max={getHighestValue(statName)}
              />
            </View>
          </View>
        ))}
      </View>
      <TileGrid>
        <StatTile label={t('creatures.stats.food')} value={formatNumber(creature.food)} />
        <StatTile label={t('creatures.stats.breedRank')} value={formatNumber(creature.breedRank)} />
        <StatTile
          label={t('creatures.stats.maleChance')}
          value={formatPercent(creature.maleProbability)}
        />
      </TileGrid>
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { gap: SPACING.xs, marginBottom: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  // The minimum widths align the bars. Large text shortens a bar instead of wrapping its label.
  label: { minWidth: 88 },
  value: { minWidth: 42, marginRight: SPACING.xs },
  bar: { flex: 1 },
});
