import { StyleSheet, View } from 'react-native';

import TonedPortrait from '../../../components/TonedPortrait';
import {
  BOSS_BADGE_GLYPH,
  COLOR_VARIANT_BADGE_GLYPH,
} from '../../../constants/glyphs/commonGlyphs';
import { FALLBACK_SPECIES_GLYPH, SPECIES_GLYPHS } from '../../../constants/glyphs/speciesGlyphs';
import { useActivePack } from '../../../context/PackContext';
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
  const [firstElement = 'Normal', secondElement] = creature.elements;

  return (
    <View>
      <TonedPortrait
        glyph={SPECIES_GLYPHS[getBaseFormId(pack, creature)] ?? FALLBACK_SPECIES_GLYPH}
        imageUri={getIconUris(pack).creatures.get(getSpeciesId(creature))}
        tone={firstElement}
        secondaryTone={secondElement}
        isOnTone={isOnElementColor}
        size={size}
      />
      {(creature.isBoss || isColorVariant(creature)) && (
        <View style={styles.badge}>
          <TonedPortrait
            glyph={creature.isBoss ? BOSS_BADGE_GLYPH : COLOR_VARIANT_BADGE_GLYPH}
            tone="primary"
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
