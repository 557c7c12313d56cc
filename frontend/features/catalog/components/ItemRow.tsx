import { useTranslation } from 'react-i18next';

import ListRow, { type ListRowProps } from '../../../components/ListRow';
import { useActivePack } from '../../../context/PackContext';
import type { Item } from '../../../data/schema/item';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { getItemSummary } from '../itemLabels';
import ItemIcon from './ItemIcon';

type Props = Partial<ListRowProps> & {
  item: Item;
};

/** Many items share a name, so the default subtitle gives the rarity. */
export default function ItemRow({ item, ...rowProps }: Props) {
  const { t } = useTranslation();
  const { texts } = useActivePack();
  const navigation = useAppNavigation();

  return (
    <ListRow
      title={texts.getName(item)}
      subtitle={getItemSummary(t, item)}
      leading={<ItemIcon item={item} />}
      onPress={() => navigation.push('ItemDetail', { itemId: item.id })}
      {...rowProps}
    />
  );
}
