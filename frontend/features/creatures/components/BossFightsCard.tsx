import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import { useActivePack } from '../../../context/PackContext';
import { getRecord } from '../../../data/records';
import type { Creature } from '../../../data/schema/creature';
import type { Encounter } from '../../../data/schema/encounter';
import { getSpeciesId } from '../../../data/species';
import CreatureRow from '../../catalog/components/CreatureRow';
import EncounterRow from '../../catalog/components/EncounterRow';
import { listEncountersOfBoss } from '../../catalog/creatureFamily';
import { getEncounterSummary } from '../../catalog/creatureLabels';
import ProgressCheckbox from '../../progress/components/ProgressCheckbox';

type Props = {
  bossForm: Creature;
};

export default function BossFightsCard({ bossForm }: Props) {
  const { t } = useTranslation();
  const { pack, texts } = useActivePack();
  const encounters = listEncountersOfBoss(pack, bossForm);

  function getFightSummary(encounter: Encounter): string {
    const { hardMode } = encounter;
    const level = hardMode?.bossCreatureId === bossForm.id ? hardMode.level : encounter.level;
    return getEncounterSummary(t, { ...encounter, level });
  }

  return (
    <Card title={t('creatures.boss.title')}>
      {encounters.length === 0 && <AppText color="textMuted">{t('creatures.boss.none')}</AppText>}
      {encounters.map((encounter) => (
        <EncounterRow
          key={encounter.id}
          encounter={encounter}
          subtitle={getFightSummary(encounter)}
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
