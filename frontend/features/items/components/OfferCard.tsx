import { useTranslation } from 'react-i18next';

import Card from '../../../components/Card';
import IconWell from '../../../components/IconWell';
import ListRow from '../../../components/ListRow';
import { useActivePack } from '../../../context/PackContext';
import type { Marker } from '../../../data/schema/map';
import { openMap, useAppNavigation } from '../../../hooks/useAppNavigation';
import { findNearestFastTravel, type Offer } from '../itemSources';
import IngredientRow from './IngredientRow';

type Props = {
  offer: Offer;
};

/** The price, then the merchants. A merchant opens on the map. */
export default function OfferCard({ offer }: Props) {
  const { t } = useTranslation();
  const { pack, texts } = useActivePack();
  const navigation = useAppNavigation();
  const { currency, price, qty, merchants } = offer;

  function getMerchantName({ nameKey }: Marker): string {
    return nameKey ? texts.getName({ nameKey }) : t('items.offer.merchant');
  }

  function findLocationLabel(merchant: Marker): string | undefined {
    const nameKey = findNearestFastTravel(pack, merchant)?.nameKey;
    return nameKey && t('items.offer.near', { location: texts.getName({ nameKey }) });
  }

  return (
    <Card title={t('items.offer.title')}>
      <IngredientRow
        ingredient={{ itemId: currency.id, qty: price }}
        subtitle={t('items.offer.price', { quantity: qty })}
      />
      {merchants.map((merchant) => (
        <ListRow
          key={merchant.id}
          title={getMerchantName(merchant)}
          subtitle={findLocationLabel(merchant)}
          leading={<IconWell icon="location" tone="Ice" size={44} />}
          onPress={() => openMap(navigation, { markerId: merchant.id })}
        />
      ))}
    </Card>
  );
}
