import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import IconButton from '../../../components/IconButton';
import { BORDER_WIDTH, SPACING } from '../../../constants/theme';
import { useActivePack } from '../../../context/PackContext';
import { useTheme } from '../../../context/ThemeContext';
import type { Creature } from '../../../data/schema/creature';
import CreatureRow from '../../catalog/components/CreatureRow';
import type { Matchup } from '../matchup';
import MultiplierRow from './MultiplierRow';
import RatingLabel from './RatingLabel';

type Props = {
  species: Creature;
  matchup: Matchup;
  onRemove: () => void;
};

export default function TeamMemberRow({ species, matchup, onRemove }: Props) {
  const { t } = useTranslation();
  const { texts } = useActivePack();
  const { colors } = useTheme();

  return (
    <View style={[styles.member, { borderColor: colors.border }]}>
      <CreatureRow
        creature={species}
        subtitle={<RatingLabel matchup={matchup} />}
        controls={
          <IconButton
            icon="close"
            label={t('bossTeam.team.remove', { name: texts.getName(species) })}
            onPress={onRemove}
          />
        }
      />
      <View style={styles.multipliers}>
        <MultiplierRow label={t('bossTeam.deals')} multipliers={matchup.attack} />
        <MultiplierRow label={t('bossTeam.takes')} multipliers={matchup.defense} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  member: {
    gap: 6,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
    borderTopWidth: BORDER_WIDTH,
  },
  multipliers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
});
