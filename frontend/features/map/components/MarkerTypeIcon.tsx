import { memo } from 'react';

import Portrait from '../../../components/Portrait';
import type { MarkerType } from '../../../constants/game';
import { MARKER_GLYPHS } from '../../../constants/glyphs/markerGlyphs';
import { MARKER_TONES } from '../../../constants/mapColors';
import { useTheme } from '../../../context/ThemeContext';

type Props = {
  type: MarkerType;
  size: number;
};

function MarkerTypeIcon({ type, size }: Props) {
  const { tones } = useTheme();

  return <Portrait glyph={MARKER_GLYPHS[type]} tone={tones[MARKER_TONES[type]]} size={size} />;
}

export default memo(MarkerTypeIcon);
