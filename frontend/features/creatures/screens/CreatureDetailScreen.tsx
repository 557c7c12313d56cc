import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import NotFoundScreen from '../../../components/NotFoundScreen';
import ScrollContent from '../../../components/ScrollContent';
import { useActivePack } from '../../../context/PackContext';
import { findRecord, getRecord } from '../../../data/records';
import { getSpeciesId } from '../../../data/species';
import { openMap } from '../../../hooks/useAppNavigation';
import type { ScreenProps } from '../../../types/navigation';
import BreedCard from '../../breeding/components/BreedCard';
import GameDescription from '../../catalog/components/GameDescription';
import CatchControl from '../../catches/components/CatchControl';
import RosterCard from '../../roster/components/RosterCard';
import BossFightsCard from '../components/BossFightsCard';
import CreatureHero from '../components/CreatureHero';
import DropsCard from '../components/DropsCard';
import MatchupsCard from '../components/MatchupsCard';
import OtherFormsCard from '../components/OtherFormsCard';
import SkillCards from '../components/SkillCards';
import StatsCard from '../components/StatsCard';
import WorkCard from '../components/WorkCard';

export default function CreatureDetailScreen({ navigation, route }: ScreenProps<'CreatureDetail'>) {
  const { t } = useTranslation();
  const { pack } = useActivePack();
  const creature = findRecord(pack, 'creatures', route.params.creatureId);

  if (!creature) {
    return <NotFoundScreen />;
  }
  const species = getRecord(pack, 'creatures', getSpeciesId(creature));

  return (
    <ScrollContent>
      <CreatureHero creature={creature} />
      <ButtonRow>
        {!creature.isBoss && <CatchControl species={creature} />}
        <Button
          icon="map"
          label={t('common.showOnMap')}
          onPress={() => openMap(navigation, { creatureId: creature.id })}
        />
      </ButtonRow>
      {creature.isBoss && <BossFightsCard bossForm={creature} />}
      <GameDescription record={creature} />
      <StatsCard creature={creature} />
      <WorkCard creature={creature} />
      <BreedCard species={species} isBossForm={creature.isBoss} />
      <RosterCard species={species} />
      <SkillCards creature={creature} />
      <MatchupsCard creature={creature} />
      <DropsCard creature={creature} />
      <OtherFormsCard creature={creature} />
    </ScrollContent>
  );
}
