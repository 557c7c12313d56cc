import { useTranslation } from 'react-i18next';

import Card from '../../../components/Card';
import Icon, { type IconName } from '../../../components/Icon';
import StatTile from '../../../components/StatTile';
import TileGrid from '../../../components/TileGrid';
import { ITEM_STAT_NAMES, type ItemStatName } from '../../../constants/game';
import type { Item } from '../../../data/schema/item';

const STAT_ICONS: Record<ItemStatName, IconName> = {
  attack: 'flash',
  defense: 'shield',
  hp: 'heart',
  shield: 'shield-half',
  durability: 'hammer',
  magazineSize: 'layers',
  nutrition: 'restaurant',
  sanity: 'happy',
  healing: 'medkit',
  weight: 'barbell',
  price: 'pricetag',
};

type Props = {
  item: Item;
};

export default function ItemStatsCard({ item }: Props) {
  const { t, i18n } = useTranslation();
  const statNames = ITEM_STAT_NAMES.filter((statName) => statName in item.stats);
  // `useNumberFormat` rounds to two decimals, and an arrow weighs 0.025.
  const numberFormat = new Intl.NumberFormat(i18n.language, { maximumFractionDigits: 3 });

  if (statNames.length === 0) {
    return null;
  }
  return (
    <Card title={t('items.statsTitle')}>
      <TileGrid>
        {statNames.map((statName) => (
          <StatTile
            key={statName}
            icon={<Icon name={STAT_ICONS[statName]} size={16} />}
            label={t(`items.stats.${statName}`)}
            value={numberFormat.format(item.stats[statName] ?? 0)}
          />
        ))}
      </TileGrid>
    </Card>
  );
}
