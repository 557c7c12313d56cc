import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import StatTile from '../../../components/StatTile';
import TileGrid from '../../../components/TileGrid';
import { WORK_TYPES } from '../../../constants/game';
import { useActivePack } from '../../../context/PackContext';
import type { Creature } from '../../../data/schema/creature';
import WorkIcon from '../../catalog/components/WorkIcon';

type Props = {
  creature: Creature;
};

export default function WorkCard({ creature }: Props) {
  const { t } = useTranslation();
  const { texts } = useActivePack();
  const workTypes = WORK_TYPES.filter((workType) => workType in creature.work);

  return (
    <Card title={t('creatures.work.title')}>
      {workTypes.length === 0 ? (
        <AppText color="textMuted">{t('creatures.work.none')}</AppText>
      ) : (
        <TileGrid>
          {workTypes.map((workType) => (
            <StatTile
              key={workType}
              label={texts.getWorkName(workType)}
              value={String(creature.work[workType])}
              icon={<WorkIcon workType={workType} size={30} />}
            />
          ))}
        </TileGrid>
      )}
    </Card>
  );
}
