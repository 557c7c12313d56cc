import Svg, { Path } from 'react-native-svg';

import { GLYPH_PATHS, GLYPH_VIEW_BOX, type GlyphName } from '../assets/glyphs.generated';

type Props = {
  name: GlyphName;
  size: number;
  color: string;
};

/** A decorative drawing of a game subject. The tables in `constants/glyphs` choose them. */
export default function Glyph({ name, size, color }: Props) {
  return (
    <Svg width={size} height={size} viewBox={GLYPH_VIEW_BOX} aria-hidden>
      <Path d={GLYPH_PATHS[name]} fill={color} />
    </Svg>
  );
}
