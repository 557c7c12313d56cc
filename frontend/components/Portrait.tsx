import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import type { GlyphName } from '../assets/glyphs.generated';
import { RADIUS, type Tone } from '../constants/theme';
import Glyph from './Glyph';

const GLYPH_SCALE = 0.66;
const IMAGE_SCALE = 0.92;

type Props = {
  glyph: GlyphName;
  /** The game's own icon, which replaces the glyph when the active pack has one. */
  imageUri?: string;
  tone: Tone;
  /** Colours the lower right half of the disc. */
  secondaryTone?: Tone;
  size: number;
};

export default function Portrait({ glyph, imageUri, tone, secondaryTone, size }: Props) {
  const imageSize = size * IMAGE_SCALE;

  return (
    <View
      style={[styles.disc, { width: size, height: size, backgroundColor: tone.surface }]}
      aria-hidden
    >
      {secondaryTone && (
        <View style={styles.diagonal}>
          <View style={[styles.half, { backgroundColor: secondaryTone.surface }]} />
        </View>
      )}
      <View>
        {imageUri ? (
          <Image
            source={{ uri: imageUri }}
            style={{ width: imageSize, height: imageSize }}
            contentFit="contain"
          />
        ) : (
          <Glyph name={glyph} size={Math.round(size * GLYPH_SCALE)} color={tone.text} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
  diagonal: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    alignItems: 'flex-end',
    transform: [{ rotate: '45deg' }],
  },
  half: { width: '50%', height: '100%' },
});
