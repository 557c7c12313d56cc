import TonedPortrait, { type PortraitAppearance } from '../../../components/TonedPortrait';
import { useActivePack } from '../../../context/PackContext';
import { getIconUris } from '../../../data/icons';
import type { Item } from '../../../data/schema/item';
import { getItemGlyph } from '../itemGlyph';
import { getItemTone } from '../itemRarity';

type Props = PortraitAppearance & {
  item: Item;
};

export default function ItemIcon({ item, ...appearance }: Props) {
  const { pack } = useActivePack();

  return (
    <TonedPortrait
      glyph={getItemGlyph(item)}
      imageUri={getIconUris(pack).items.get(item.id)}
      tone={getItemTone(item)}
      {...appearance}
    />
  );
}
