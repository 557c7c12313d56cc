import { useTranslation } from 'react-i18next';

import Chip from '../../../components/Chip';
import WrapRow from '../../../components/WrapRow';
import { useActivePack } from '../../../context/PackContext';
import type { Item } from '../../../data/schema/item';
import { getRarityLabel } from '../itemLabels';
import { findRarityVariants } from '../itemRarity';

type Props = {
  item: Item;
  onSelect: (item: Item) => void;
};

/** Switches between the rarities of one piece of equipment. It renders nothing for other items. */
export default function RaritySelector({ item, onSelect }: Props) {
  const { t } = useTranslation();
  const { pack, texts } = useActivePack();
  const variants = findRarityVariants(pack.getTable('items'), texts, item);

  if (variants.length < 2) {
    return null;
  }
  return (
    <WrapRow>
      {variants.map((variant) => (
        <Chip
          key={variant.id}
          role="radio"
          label={getRarityLabel(t, variant)}
          isSelected={variant === item}
          onPress={() => onSelect(variant)}
        />
      ))}
    </WrapRow>
  );
}
