import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import WrapRow from '../../../components/WrapRow';
import { useActivePack } from '../../../context/PackContext';
import type { Item } from '../../../data/schema/item';
import ItemRow from '../../catalog/components/ItemRow';
import { getRarityLabel } from '../../catalog/itemLabels';
import { getItemTone } from '../../catalog/itemRarity';
import ProgressCheckbox from '../../progress/components/ProgressCheckbox';
import { useIsDone } from '../../progress/progressStore';

type Props = {
  item: Item;
};

function ItemChecklistRow({ item }: Props) {
  const { t } = useTranslation();
  const { texts } = useActivePack();
  const isCollected = useIsDone('item', item.id);

  return (
    <ItemRow
      item={item}
      variant={isCollected ? 'completed' : 'card'}
      subtitle={
        <WrapRow>
          <Badge tone={getItemTone(item)} label={getRarityLabel(t, item)} />
          <AppText variant="small" color="textMuted">
            {t(`items.categories.${item.category}`)}
          </AppText>
        </WrapRow>
      }
      controls={<ProgressCheckbox kind="item" refId={item.id} name={texts.getName(item)} />}
    />
  );
}

export default memo(ItemChecklistRow);
