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
  /** Omits members that the active pack lacks. They stay stored until their slot is needed. */
  members: TeamMember[];
  freeSlotCount: number;
  /** Returns whether the species was added. A toast confirms it or explains the refusal. */
  addMember: (species: Creature) => boolean;
  removeMember: (slotIndex: number) => void;
  /** A toast offers to restore the previous members, if there were any. */
  replaceMembers: (species: readonly Creature[]) => void;
};

export function useTeam(encounterId: string): TeamEditor {
  const { t } = useTranslation();
  const { pack, texts } = useActivePack();
  const creatureIds = useTeamsStore((state) => findTeam(state, encounterId))?.creatureIds ?? [];
  const members = creatureIds.flatMap((id, slotIndex) => {
    const species = findRecord(pack, 'creatures', id);
    return species ? [{ slotIndex, species }] : [];
  });

  function omitSlot(slotIndex: number): string[] {
    return creatureIds.filter((_id, index) => index !== slotIndex);
  }

  function addMember(species: Creature): boolean {
    const name = texts.getName(species);
    const hiddenSlotIndex = creatureIds.findIndex((id) => !findRecord(pack, 'creatures', id));
    const retainedIds =
      creatureIds.length < MAX_TEAM_SIZE ? creatureIds : omitSlot(hiddenSlotIndex);
    const isSaved = saveTeam(encounterId, [...retainedIds, species.id]);
    if (isSaved) {
      showToast({ message: t('bossTeam.team.added', { name }) });
    } else {
      const count = useProgressStore.getState().creature[species.id]?.count ?? 0;
      showToast({ tone: 'danger', message: t('bossTeam.team.overflow', { name, count }) });
    }
    return isSaved;
  }

  function removeMember(slotIndex: number): void {
    saveTeam(encounterId, omitSlot(slotIndex));
  }

  function replaceMembers(species: readonly Creature[]): void {
    const newIds = species.map(({ id }) => id);
    const undoAction = {
      label: t('common.undo'),
      onPress: () => saveTeam(encounterId, creatureIds),
    };
    saveTeam(encounterId, newIds);
    showToast({
      message: t('bossTeam.suggestion.saved'),
      action: members.length > 0 ? undoAction : undefined,
    });
  }

  const freeSlotCount = MAX_TEAM_SIZE - members.length;
  return { members, freeSlotCount, addMember, removeMember, replaceMembers };
}
