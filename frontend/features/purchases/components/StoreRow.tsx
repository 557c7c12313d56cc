import { useTranslation } from 'react-i18next';

import Badge from '../../../components/Badge';
import IconWell from '../../../components/IconWell';
import ListRow from '../../../components/ListRow';
import { useEntitlement } from '../entitlementStore';
import { openStoreSheet } from '../storeSheetStore';

export default function StoreRow() {
  const { t } = useTranslation();
  const { pro } = useEntitlement();

  return (
    <ListRow
      variant="card"
      leading={<IconWell icon="sparkles" tone="Electricity" />}
      title={t('store.title')}
      subtitle={pro ? t('store.thanks') : t('store.summary')}
      value={pro && <Badge tone="success" icon="checkmark-circle" label={t('store.pro.badge')} />}
      onPress={openStoreSheet}
    />
  );
}
