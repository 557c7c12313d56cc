import ListRow, { type ListRowProps } from '../../../components/ListRow';
import { useActivePack } from '../../../context/PackContext';
import type { Item } from '../../../data/schema/item';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

type Props = Partial<ListRowProps> & {
  item: Item;
};

export default function ItemRow({ item, ...rowProps }: Props) {
  const { texts } = useActivePack();
  const navigation = useAppNavigation();

  return (
    <ListRow
      title={texts.getName(item)}
      onPress={() => navigation.push('ItemDetail', { itemId: item.id })}
      {...rowProps}
    />
  );
}
