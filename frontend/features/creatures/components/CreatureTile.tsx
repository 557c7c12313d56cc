import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Touchable from '../../../components/Touchable';
import { BORDER_WIDTH, RADIUS, SPACING } from '../../../constants/theme';
import { useActivePack } from '../../../context/PackContext';
import { useTheme } from '../../../context/ThemeContext';
import type { Creature } from '../../../data/schema/creature';
import { formatCreatureNumber } from '../../../data/species';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import CreaturePortrait from '../../catalog/components/CreaturePortrait';
import ElementBadge from '../../catalog/components/ElementBadge';
import CaughtCheckbox from '../../catches/components/CaughtCheckbox';
import { useIsDone } from '../../progress/progressStore';
import TileCaptions from './TileCaptions';

type Props = {
  creature: Creature;
};

function CreatureTile({ creature }: Props) {
  const { colors } = useTheme();
  const { texts } = useActivePack();
  const navigation = useAppNavigation();
  const isCaught = useIsDone('creature', creature.id);
  const surfaceColors = isCaught
    ? { backgroundColor: colors.successSurface, borderColor: colors.successBorder }
    : { backgroundColor: colors.surface, borderColor: colors.border };

  return (
    <View style={styles.cell}>
      <Touchable
        onPress={() => navigation.navigate('CreatureDetail', { creatureId: creature.id })}
        style={[styles.tile, surfaceColors]}
      >
        <AppText
          variant="captionBold"
          color="textMuted"
          maxFontSizeMultiplier={1.3}
          style={styles.number}
        >
          {formatCreatureNumber(creature)}
        </AppText>
        <CreaturePortrait creature={creature} size={68} />
        <View style={styles.labels}>
          {/* The name of a boss form includes its title, which has longer words. */}
          <AppText variant={creature.isBoss ? 'captionBold' : 'smallBold'} align="center">
            {texts.getName(creature)}
          </AppText>
          <TileCaptions creature={creature} />
        </View>
        <View style={styles.elements}>
          {creature.elements.map((element) => (
            <ElementBadge
              key={element}
              element={element}
              isLabelHidden={creature.elements.length > 1}
            />
          ))}
        </View>
      </Touchable>
      {!creature.isBoss && <CaughtCheckbox species={creature} style={styles.checkbox} />}
    </View>
  );
}

export default memo(CreatureTile);

const styles = StyleSheet.create({
  cell: { flex: 1, padding: SPACING.xs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingTop: 20,
    paddingBottom: SPACING.sm,
    paddingHorizontal: 2,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADIUS.card,
  },
  number: { position: 'absolute', top: 6, left: 9 },
  labels: { flexGrow: 1, alignSelf: 'stretch' },
  elements: { flexDirection: 'row', gap: SPACING.xs, maxWidth: '100%' },
  checkbox: { position: 'absolute', top: 2, right: 2 },
});
