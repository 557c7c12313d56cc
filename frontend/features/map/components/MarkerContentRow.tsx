import { useTranslation } from 'react-i18next';

import { useActivePack } from '../../../context/PackContext';
import { getRecord } from '../../../data/records';
import { joinDetails } from '../../../utils/joinDetails';
import CreatureRow from '../../catalog/components/CreatureRow';
import ItemRow from '../../catalog/components/ItemRow';
import type { ContentEntry } from '../markerContents';
import { getLevelRangeLabel } from '../markerLabels';

type Props = {
  entry: ContentEntry;
};

export default function MarkerContentRow({ entry }: Props) {
  const { t } = useTranslation();
  const { pack, texts } = useActivePack();

  if ('itemId' in entry) {
    const currency = texts.getName(getRecord(pack, 'items', entry.currencyItemId));
    return (
      <ItemRow
        item={getRecord(pack, 'items', entry.itemId)}
        subtitle={t('common.labelWithCount', { label: currency, total: entry.price })}
        value={entry.qty > 1 && t('creatures.drops.quantity', { min: entry.qty })}
      />
    );
  }
  return (
    <CreatureRow
      creature={getRecord(pack, 'creatures', entry.creatureId)}
      subtitle={joinDetails(
        entry.isBoss && t('map.dungeonBoss'),
        getLevelRangeLabel(t, entry),
        entry.isNightOnly && t('map.nightOnly'),
      )}
    />
  );
}
