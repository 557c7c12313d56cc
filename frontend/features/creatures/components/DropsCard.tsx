import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import { useActivePack } from '../../../context/PackContext';
import { getRecord } from '../../../data/records';
import type { Creature } from '../../../data/schema/creature';
import { useNumberFormat } from '../../../hooks/useNumberFormat';
import ItemRow from '../../catalog/components/ItemRow';
import { getDropSummary } from '../../catalog/creatureLabels';

type Props = {
  creature: Creature;
};

export default function DropsCard({ creature }: Props) {
  const { t } = useTranslation();
  const { pack } = useActivePack();
  const { formatPercent } = useNumberFormat();

  return (
    <Card title={t('creatures.drops.title')}>
      {creature.drops.length === 0 && (
        <AppText color="textMuted">{t('creatures.drops.none')}</AppText>
      )}
      {creature.drops.map((drop, index) => (
        <ItemRow
          key={index}
          item={getRecord(pack, 'items', drop.itemId)}
          subtitle={getDropSummary(t, drop)}
          value={formatPercent(drop.rate)}
        />
      ))}
    </Card>
  );
}
