import { useTranslation } from 'react-i18next';

import Badge from '../../../components/Badge';
import NotFoundScreen from '../../../components/NotFoundScreen';
import VirtualList from '../../../components/VirtualList';
import { useActivePack } from '../../../context/PackContext';
import { findRecord } from '../../../data/records';
import type { ScreenProps } from '../../../types/navigation';
import CreatureRow from '../../catalog/components/CreatureRow';
import { getFormLabel, getNumberLabel } from '../../catalog/creatureLabels';
import SkillOverview from '../components/SkillOverview';
import { listSkillHolders } from '../skillHolders';

export default function SkillDetailScreen({ route }: ScreenProps<'SkillDetail'>) {
  const { t } = useTranslation();
  const { pack } = useActivePack();
  const skill = findRecord(pack, 'skills', route.params.skillId);

  if (!skill) {
    return <NotFoundScreen />;
  }
  const holders = listSkillHolders(pack, skill.id);

  return (
    <VirtualList
      data={holders}
      keyExtractor={({ creature }) => creature.id}
      ListHeaderComponent={<SkillOverview skill={skill} holderCount={holders.length} />}
      renderItem={({ item: { creature, level } }) => (
        <CreatureRow
          creature={creature}
          variant="card"
          subtitle={creature.isBoss ? getFormLabel(t, pack, creature) : getNumberLabel(t, creature)}
          value={level !== undefined && <Badge label={t('common.level', { level })} />}
        />
      )}
    />
  );
}
