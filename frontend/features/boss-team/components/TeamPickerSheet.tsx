import { useTranslation } from 'react-i18next';

import RatingLabel from './RatingLabel';
import AppText from '../../../components/AppText';
import { useActivePack } from '../../../context/PackContext';
import type { Creature } from '../../../data/schema/creature';
import CaughtCreaturePickerSheet from '../../bases/components/CaughtCreaturePickerSheet';
import { useProgressStore } from '../../progress/progressStore';
import { useTeam } from '../hooks/useTeam';
import { getMatchup } from '../matchup';

type Props = {
  encounterId: string;
  boss: Creature;
  onClose: () => void;
};

export default function TeamPickerSheet({ encounterId, boss, onClose }: Props) {
  const { t } = useTranslation();
  const { elementChart } = useActivePack().pack.getTable('rules');
  const catchRecords = useProgressStore((progress) => progress.creature);
  const { members, addMember } = useTeam(encounterId);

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
    if (addMember(species)) {
      onClose();
    }
  }

  return (
    <CaughtCreaturePickerSheet
      title={t('catches.add')}
      renderSubtitle={renderSubtitle}
      onSelect={handleSelect}
      onClose={onClose}
    />
  );
}
