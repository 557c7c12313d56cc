import { useTranslation } from 'react-i18next';

import Badge from '../../../components/Badge';
import DetailHero, { HERO_PORTRAIT_SIZE } from '../../../components/DetailHero';
import { useActivePack } from '../../../context/PackContext';
import type { Item } from '../../../data/schema/item';
import ItemIcon from '../../catalog/components/ItemIcon';
import { getRarityLabel } from '../../catalog/itemLabels';
import { getItemTone } from '../../catalog/itemRarity';

type Props = {
  item: Item;
};

export default function ItemHero({ item }: Props) {
  const { t } = useTranslation();
  const { texts } = useActivePack();

  return (
    <DetailHero
      tone={getItemTone(item)}
      portrait={<ItemIcon item={item} size={HERO_PORTRAIT_SIZE} isOnTone />}
      overline={t(`items.categories.${item.category}`)}
      title={texts.getName(item)}
    >
      <Badge tone="plain" icon="diamond" label={getRarityLabel(t, item)} />
    </DetailHero>
  );
}
