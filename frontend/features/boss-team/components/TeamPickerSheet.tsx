import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText';
import { useActivePack } from '../../../context/PackContext';
import type { Creature } from '../../../data/schema/creature';
import type { Encounter } from '../../../data/schema/encounter';
import { getAllSpecies } from '../../../data/species';
import CaughtCreaturePickerSheet from '../../catalog/components/CaughtCreaturePickerSheet';
import { useProgressStore } from '../../progress/progressStore';
import { rankCounters } from '../counters';
import { useTeam } from '../hooks/useTeam';
import { getMatchup } from '../matchup';
import RatingLabel from './RatingLabel';

type Props = {
  encounter: Encounter;
  boss: Creature;
  onClose: () => void;
};

/** Lists the best counters first, and stays open until the team is full. */
export default function TeamPickerSheet({ encounter, boss, onClose }: Props) {
  const { t } = useTranslation();
  const { pack } = useActivePack();
  const { elementChart } = pack.getTable('rules');
  const catchRecords = useProgressStore((progress) => progress.creature);
  const { members, freeSlotCount, addMember } = useTeam(encounter.id);
  const rankedSpecies = useMemo(
    () => rankCounters(pack, encounter, getAllSpecies(pack)).map(({ species }) => species),
    [pack, encounter],
  );

  function renderSubtitle(species: Creature) {
    const catchCount = catchRecords[species.id]?.count ?? 0;
    const memberCount = members.filter((member) => member.species === species).length;
    return (
      <>
        <RatingLabel matchup={getMatchup(elementChart, species, boss)} />
        <AppText variant="small" color="textMuted">
          {t('catches.free', { freeCount: catchCount - memberCount, catchCount })}
        </AppText>
      </>
    );
  }

  function handleSelect(species: Creature) {
    const isAdded = addMember(species);
    if (isAdded && freeSlotCount === 1) {
      onClose();
    }
  }

  return (
    <CaughtCreaturePickerSheet
      title={t('catches.add')}
      creatures={rankedSpecies}
      renderSubtitle={renderSubtitle}
      onSelect={handleSelect}
      onClose={onClose}
    />
  );
}
