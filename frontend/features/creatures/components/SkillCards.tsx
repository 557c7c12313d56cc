import { useTranslation } from 'react-i18next';

import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import { useActivePack } from '../../../context/PackContext';
import { getRecord } from '../../../data/records';
import type { Creature } from '../../../data/schema/creature';
import SkillRow from '../../skills/components/SkillRow';

type Props = {
  creature: Creature;
};

export default function SkillCards({ creature }: Props) {
  const { t } = useTranslation();
  const { pack } = useActivePack();

  return (
    <>
      <Card title={t('creatures.skills.partner')}>
        <SkillRow skill={getRecord(pack, 'skills', creature.partnerSkillId)} />
      </Card>
      {creature.passiveIds.length > 0 && (
        <Card title={t('creatures.skills.passives')}>
          {creature.passiveIds.map((skillId) => (
            <SkillRow key={skillId} skill={getRecord(pack, 'skills', skillId)} />
          ))}
        </Card>
      )}
      {creature.activeSkills.length > 0 && (
        <Card title={t('creatures.skills.active')}>
          {creature.activeSkills.map(({ skillId, level }) => (
            <SkillRow
              key={skillId}
              skill={getRecord(pack, 'skills', skillId)}
              value={<Badge label={t('common.level', { level })} />}
            />
          ))}
        </Card>
      )}
    </>
  );
}
