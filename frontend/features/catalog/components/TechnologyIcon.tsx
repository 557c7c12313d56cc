import TonedPortrait, { type PortraitAppearance } from '../../../components/TonedPortrait';
import { FALLBACK_STRUCTURE_GLYPH } from '../../../constants/glyphs/structureGlyphs';
import { useActivePack } from '../../../context/PackContext';
import type { Technology } from '../../../data/schema/technology';
import { isItem } from '../products';
import { POINT_TONES } from '../technologyLabels';
import { getRewards } from '../technologyRewards';
import ItemIcon from './ItemIcon';
import StructureIcon from './StructureIcon';

type Props = PortraitAppearance & {
  technology: Technology;
};

/** The icon of the first reward, in the tone of the point type. */
export default function TechnologyIcon({ technology, ...appearance }: Props) {
  const { pack } = useActivePack();
  const [reward] = getRewards(pack, technology);
  const tone = POINT_TONES[technology.pointType];

  if (!reward) {
    return <TonedPortrait glyph={FALLBACK_STRUCTURE_GLYPH} tone={tone} {...appearance} />;
  }
  if (isItem(reward)) {
    return <ItemIcon item={reward} tone={tone} {...appearance} />;
  }
  return <StructureIcon structure={reward} tone={tone} {...appearance} />;
}
