import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import { useActivePack } from '../../../context/PackContext';
import { getRecord } from '../../../data/records';
import type { Creature } from '../../../data/schema/creature';
import { getSpeciesId } from '../../../data/species';
import CreatureRow from '../../catalog/components/CreatureRow';
import EncounterRow from '../../catalog/components/EncounterRow';
import { listEncountersOfBoss } from '../../catalog/creatureFamily';
import ProgressCheckbox from '../../progress/components/ProgressCheckbox';

type Props = {
  bossForm: Creature;
};

export default function BossFightsCard({ bossForm }: Props) {
  const { t } = useTranslation();
  const { pack, texts } = useActivePack();
  const encounters = listEncountersOfBoss(pack, bossForm);

  return (
    <Card title={t('creatures.boss.title')}>
      {encounters.length === 0 && <AppText color="textMuted">{t('creatures.boss.none')}</AppText>}
      {encounters.map((encounter) => (
        <EncounterRow
          key={encounter.id}
          encounter={encounter}
          controls={
            <ProgressCheckbox kind="boss" refId={encounter.id} name={texts.getName(encounter)} />
          }
        />
      ))}
      <CreatureRow
        creature={getRecord(pack, 'creatures', getSpeciesId(bossForm))}
        subtitle={t('creatures.boss.species')}
      />
    </Card>
  );
}
