import { StyleSheet, View } from 'react-native';

import Portrait from '../../../components/Portrait';
import {
  BOSS_BADGE_GLYPH,
  COLOR_VARIANT_BADGE_GLYPH,
} from '../../../constants/glyphs/commonGlyphs';
import { FALLBACK_SPECIES_GLYPH, SPECIES_GLYPHS } from '../../../constants/glyphs/speciesGlyphs';
import { useActivePack } from '../../../context/PackContext';
import { useTheme } from '../../../context/ThemeContext';
import { getIconUris } from '../../../data/icons';
import type { Creature } from '../../../data/schema/creature';
import { getSpeciesId } from '../../../data/species';
import { getBaseFormId, isColorVariant } from '../creatureFamily';

const BADGE_SCALE = 0.36;

type Props = {
  creature: Creature;
  size?: number;
  /** Uses a plain disc, for a background that already has the element colour. */
  isOnElementColor?: boolean;
};

export default function CreaturePortrait({ creature, size = 44, isOnElementColor }: Props) {
  const { pack } = useActivePack();
  const { colors, tones } = useTheme();
  const [firstElement = 'Normal', secondElement] = creature.elements;
  const elementTone = tones[firstElement];

  return (
    <View>
      <Portrait
        glyph={SPECIES_GLYPHS[getBaseFormId(pack, creature)] ?? FALLBACK_SPECIES_GLYPH}
        imageUri={getIconUris(pack).creatures.get(getSpeciesId(creature))}
        tone={isOnElementColor ? { ...elementTone, surface: colors.surface } : elementTone}
        secondaryTone={secondElement && !isOnElementColor ? tones[secondElement] : undefined}
        size={size}
      />
      {(creature.isBoss || isColorVariant(creature)) && (
        <View style={styles.badge}>
          <Portrait
            glyph={creature.isBoss ? BOSS_BADGE_GLYPH : COLOR_VARIANT_BADGE_GLYPH}
            tone={tones.primary}
            size={Math.round(size * BADGE_SCALE)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', right: -2, bottom: -2 },
});
