import { StyleSheet, View } from 'react-native';

import AppText from '../../../../components/AppText';
import IconWell from '../../../../components/IconWell';
import Touchable from '../../../../components/Touchable';
import type { Gender } from '../../../../constants/game';
import { SPACING } from '../../../../constants/theme';
import { useActivePack } from '../../../../context/PackContext';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { useIsNarrowScreen } from '../../../../hooks/useIsNarrowScreen';
import CreaturePortrait from '../../../catalog/components/CreaturePortrait';
import GenderBadge from '../../../roster/components/GenderBadge';
import { useSpecies } from '../../hooks/useBreedingTable';

const PORTRAIT_SIZE = 56;

export type SpeciesFigureProps = {
  /** A saved chain can name a species that the active pack lacks. */
  speciesId: string;
  caption?: string;
  /** Highlights the caption. */
  isOwned?: boolean;
  gender?: Gender;
};

export default function SpeciesFigure({ speciesId, caption, isOwned, gender }: SpeciesFigureProps) {
  const { texts } = useActivePack();
  const navigation = useAppNavigation();
  const species = useSpecies(speciesId);
  const isNarrowScreen = useIsNarrowScreen();
  const nameVariant = isNarrowScreen ? 'captionBold' : 'smallBold';

  if (!species) {
    return (
      <View style={styles.figure}>
        <IconWell icon="help" size={PORTRAIT_SIZE} />
      </View>
    );
  }
  return (
    <Touchable
      onPress={() => navigation.push('CreatureDetail', { creatureId: speciesId })}
      style={styles.figure}
    >
      <CreaturePortrait creature={species} size={PORTRAIT_SIZE} />
      <AppText variant={nameVariant} align="center" style={styles.name}>
        {texts.getName(species)}
      </AppText>
      {caption !== undefined && (
        <AppText variant="caption" align="center" color={isOwned ? 'success' : 'textMuted'}>
          {caption}
        </AppText>
      )}
      {gender && <GenderBadge gender={gender} isLabelHidden={isNarrowScreen} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  figure: { flex: 1, alignItems: 'center', gap: 2 },
  name: { maxWidth: '100%', marginTop: SPACING.xs },
});
