import { useTranslation } from 'react-i18next';

import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import IconWell from '../../../components/IconWell';
import ListRow from '../../../components/ListRow';
import TextLink from '../../../components/TextLink';
import { useActivePack } from '../../../context/PackContext';
import type { Marker } from '../../../data/schema/map';
import { openMap, useAppNavigation } from '../../../hooks/useAppNavigation';
import { findNearestFastTravel, type Offer } from '../itemSources';

type Props = {
  offer: Offer;
};

export default function OfferCard({ offer }: Props) {
  const { t } = useTranslation();
  const { pack, texts } = useActivePack();
  const navigation = useAppNavigation();
  const { currency, price, qty, merchants } = offer;
  const terms = { currency: texts.getName(currency), price, quantity: qty };

  function getMerchantName({ nameKey }: Marker): string {
    return nameKey ? texts.getName({ nameKey }) : t('items.offer.merchant');
  }

  function findLocationLabel(merchant: Marker): string | undefined {
    const nameKey = findNearestFastTravel(pack, merchant)?.nameKey;
    return nameKey && t('items.offer.near', { location: texts.getName({ nameKey }) });
  }

  return (
    <Card
      title={t('items.offer.title')}
      accessory={
        <TextLink
          label={qty === 1 ? t('items.offer.price', terms) : t('items.offer.bundlePrice', terms)}
          onPress={() => navigation.push('ItemDetail', { itemId: currency.id })}
        />
      }
    >
      {merchants.map((merchant) => (
        <ListRow
          key={merchant.id}
          title={getMerchantName(merchant)}
          subtitle={findLocationLabel(merchant)}
          leading={<IconWell icon="storefront" tone="Ice" size={44} />}
          value={<Icon name="map-outline" />}
          onPress={() => openMap(navigation, { markerId: merchant.id })}
        />
      ))}
    </Card>
  );
}
