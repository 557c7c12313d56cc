import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components/overlay/overlayStore';
import { useActivePack } from '../../../context/PackContext';
import type { Creature } from '../../../data/schema/creature';
import { useProgressStore } from '../../progress/progressStore';
import { type AssignmentRefusal, countAssignedByWorld } from '../assignments';
import type { Base } from '../basesState';
import { assignCreature, useBasesStore } from '../basesStore';

export type WorkerAssignment = {
  /** `freeCount` of the `catchCount` creatures work at no base of this world. */
  getAvailability: (species: Creature) => { freeCount: number; catchCount: number };
  /** Adds one worker. A toast confirms it or explains the refusal. */
  addWorker: (species: Creature) => void;
};

export function useWorkerAssignment(base: Base): WorkerAssignment {
  const { t } = useTranslation();
  const { texts } = useActivePack();
  const basesState = useBasesStore();
  const catchRecords = useProgressStore((progress) => progress.creature);
  const assignedCounts = useMemo(
    () => countAssignedByWorld(basesState).get(base.worldId),
    [basesState, base.worldId],
  );

  function getRefusalMessage(name: string, { catchCount, placements }: AssignmentRefusal): string {
    const labels = placements.map((placement) =>
      t('common.nameWithQuantity', { name: placement.base.name, qty: placement.assignment.qty }),
    );
    return t('bases.workers.overflow', { name, count: catchCount, bases: labels.join(', ') });
  }

  return {
    getAvailability: ({ id }) => {
      const catchCount = catchRecords[id]?.count ?? 0;
      return { catchCount, freeCount: catchCount - (assignedCounts?.get(id) ?? 0) };
    },

    addWorker: (species) => {
      const name = texts.getName(species);
      const result = assignCreature(base, species.id);
      if (result.success) {
        showToast({ message: t('bases.workers.added', { name }) });
      } else {
        showToast({ tone: 'danger', message: getRefusalMessage(name, result) });
      }
    },
  };
}
