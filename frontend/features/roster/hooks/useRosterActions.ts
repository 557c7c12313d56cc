import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components/overlay/overlayStore';
import { type Individual, MAX_ROSTER_SIZE } from '../individual';
import { removeIndividual, saveIndividual } from '../rosterStore';

type RosterActions = {
  /** Returns false if the roster is full. */
  saveWithToast: (individual: Individual) => boolean;
  removeWithUndo: (individual: Individual) => void;
};

export function useRosterActions(): RosterActions {
  const { t } = useTranslation();

  function saveWithToast(individual: Individual): boolean {
    const isSaved = saveIndividual(individual);
    showToast(
      isSaved
        ? { message: t('roster.saved') }
        : { tone: 'danger', message: t('roster.full', { limit: MAX_ROSTER_SIZE }) },
    );
    return isSaved;
  }

  function removeWithUndo(individual: Individual): void {
    removeIndividual(individual.id);
    showToast({
      message: t('roster.removed'),
      action: { label: t('common.undo'), onPress: () => saveIndividual(individual) },
    });
  }

  return { saveWithToast, removeWithUndo };
}
