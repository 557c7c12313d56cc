import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import NotFoundScreen from '../../../components/NotFoundScreen';
import ScrollContent from '../../../components/ScrollContent';
import { useActivePack } from '../../../context/PackContext';
import { findRecord } from '../../../data/records';
import { getResourceItemIds } from '../../../data/resources';
import { openMap } from '../../../hooks/useAppNavigation';
import type { ScreenProps } from '../../../types/navigation';
import GameDescription from '../../catalog/components/GameDescription';
import ProductsCard from '../../catalog/components/ProductsCard';
import { findProductsByIngredient, findProductsBySchematic } from '../../catalog/products';
import DoneControl from '../../progress/components/DoneControl';
import ItemEffectCards from '../components/ItemEffectCards';
import ItemHero from '../components/ItemHero';
import ItemSourceCards from '../components/ItemSourceCards';
import ItemStatsCard from '../components/ItemStatsCard';
import RaritySelector from '../components/RaritySelector';

export default function ItemDetailScreen({ navigation, route }: ScreenProps<'ItemDetail'>) {
  const { t } = useTranslation();
  const { pack } = useActivePack();
  const item = findRecord(pack, 'items', route.params.itemId);

  if (!item) {
    return <NotFoundScreen />;
  }

  return (
    <ScrollContent>
      <ItemHero item={item} />
      <ButtonRow>
        <DoneControl kind="item" record={item} />
        {getResourceItemIds(pack).has(item.id) && (
          <Button
            icon="map"
            label={t('common.showOnMap')}
            onPress={() => openMap(navigation, { itemId: item.id })}
          />
        )}
      </ButtonRow>
      <RaritySelector item={item} onSelect={({ id }) => navigation.setParams({ itemId: id })} />
      <GameDescription record={item} />
      <ItemStatsCard item={item} />
      <ItemEffectCards item={item} />
      <ProductsCard title={t('items.unlocks')} products={findProductsBySchematic(pack, item.id)} />
      <ItemSourceCards item={item} />
      <ProductsCard title={t('items.usedIn')} products={findProductsByIngredient(pack, item.id)} />
    </ScrollContent>
  );
}
