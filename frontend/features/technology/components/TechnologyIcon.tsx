import { FALLBACK_STRUCTURE_GLYPH } from '../../../constants/glyphs/structureGlyphs';
import { useActivePack } from '../../../context/PackContext';
import { getIconUris } from '../../../data/icons';
import type { Technology } from '../../../data/schema/technology';
import TonedPortrait, { type PortraitAppearance } from '../../items/components/TonedPortrait';
import { getItemGlyph } from '../../items/itemGlyph';
import { getStructureGlyph } from '../../items/structureGlyph';
import { POINT_TONES } from '../technologyLabels';
import { getRewards } from '../technologyRewards';

type Props = PortraitAppearance & {
  technology: Technology;
};

/** The picture of the first reward, in the tone of the point type. */
export default function TechnologyIcon({ technology, ...appearance }: Props) {
  const { pack } = useActivePack();
  const rewards = getRewards(pack, technology);
  const [item] = rewards.items;
  const [structure] = rewards.structures;
  const structureGlyph = structure ? getStructureGlyph(structure) : FALLBACK_STRUCTURE_GLYPH;

  return (
    <TonedPortrait
      glyph={item ? getItemGlyph(item) : structureGlyph}
      imageUri={item && getIconUris(pack).items.get(item.id)}
      tone={POINT_TONES[technology.pointType]}
      {...appearance}
    />
  );
}
