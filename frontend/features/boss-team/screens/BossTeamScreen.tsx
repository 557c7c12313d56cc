import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import NotFoundScreen from '../../../components/NotFoundScreen';
import ScrollContent from '../../../components/ScrollContent';
import { useActivePack } from '../../../context/PackContext';
import { findRecord } from '../../../data/records';
import { openMap } from '../../../hooks/useAppNavigation';
import type { ScreenProps } from '../../../types/navigation';
import BeatenToggle from '../components/BeatenToggle';
import BossCard from '../components/BossCard';
import EncounterHero from '../components/EncounterHero';
import MissingCountersCard from '../components/MissingCountersCard';
import TeamCard from '../components/TeamCard';
import { listBosses } from '../matchup';

export default function BossTeamScreen({ navigation, route }: ScreenProps<'BossTeam'>) {
  const { t } = useTranslation();
  const { pack } = useActivePack();
  const [selectedBossId, setSelectedBossId] = useState<string>();
  const encounter = findRecord(pack, 'encounters', route.params.encounterId);

  if (!encounter) {
    return <NotFoundScreen />;
  }

  const bosses = listBosses(pack, encounter);
  const selectedBoss = bosses.find(({ id }) => id === selectedBossId) ?? bosses[0];

  return (
    <ScrollContent>
      <EncounterHero encounter={encounter} />
      <ButtonRow>
        <BeatenToggle encounter={encounter} />
        <Button
          variant="secondary"
          icon="map"
          label={t('common.showOnMap')}
          onPress={() => openMap(navigation, { encounterId: encounter.id })}
        />
      </ButtonRow>
      <BossCard
        bosses={bosses}
        selectedBoss={selectedBoss}
        onSelect={({ id }) => setSelectedBossId(id)}
      />
      <TeamCard encounter={encounter} boss={selectedBoss} />
      <MissingCountersCard encounter={encounter} />
    </ScrollContent>
  );
}
