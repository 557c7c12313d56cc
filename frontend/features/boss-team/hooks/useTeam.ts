import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components/overlay/overlayStore';
import { useActivePack } from '../../../context/PackContext';
import { findRecord } from '../../../data/records';
import type { Creature } from '../../../data/schema/creature';
import { useProgressStore } from '../../progress/progressStore';
import { findTeam, MAX_TEAM_SIZE } from '../teamsState';
import { saveTeam, useTeamsStore } from '../teamsStore';

/** `slotIndex` is the index in the stored `creatureIds`. */
type TeamMember = { slotIndex: number; species: Creature };

type TeamEditor = {
  /** Omits members that the active pack lacks. They stay stored and keep their slots. */
  members: TeamMember[];
  isFull: boolean;
  /** Returns whether the species was added. A toast explains a refusal. */
  addMember: (species: Creature) => boolean;
  removeMember: (slotIndex: number) => void;
};

export function useTeam(encounterId: string): TeamEditor {
  const { t } = useTranslation();
  const { pack, texts } = useActivePack();
  const creatureIds = useTeamsStore((state) => findTeam(state, encounterId))?.creatureIds ?? [];

  function addMember(species: Creature): boolean {
    const isSaved = saveTeam(encounterId, [...creatureIds, species.id]);
    if (!isSaved) {
      const count = useProgressStore.getState().creature[species.id]?.count ?? 0;
      const message = t('bossTeam.team.overflow', { name: texts.getName(species), count });
      showToast({ tone: 'danger', message });
    }
    return isSaved;
  }

  function removeMember(slotIndex: number): void {
    const remainingIds = creatureIds.filter((_id, index) => index !== slotIndex);
    saveTeam(encounterId, remainingIds);
  }

  const members = creatureIds.flatMap((id, slotIndex) => {
    const species = findRecord(pack, 'creatures', id);
    return species ? [{ slotIndex, species }] : [];
  });

  return { members, isFull: creatureIds.length === MAX_TEAM_SIZE, addMember, removeMember };
}
