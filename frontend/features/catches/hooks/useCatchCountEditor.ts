import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { requestConfirmation, showToast } from '../../../components/overlay/overlayStore';
import { useActivePack } from '../../../context/PackContext';
import { findRecord, getRecord } from '../../../data/records';
import { useProgressStore } from '../../progress/progressStore';
import { changeCatchCount, type Release } from '../changeCatchCount';

/**
 * Returns the function through which screens change a catch count. Every Index tile calls this
 * hook, so it must not subscribe to a store.
 */
export function useCatchCountEditor(): (speciesId: string, count: number) => Promise<void> {
  const { t } = useTranslation();
  const { pack, texts } = useActivePack();

  function confirmRelease(name: string, { bases, teams }: Release): Promise<boolean> {
    const encounters = teams.map(({ encounterId }) => findRecord(pack, 'encounters', encounterId));
    const baseNames = bases.map((base) => base.name).join(', ');
    const bossNames = compact(encounters).map(texts.getName).join(', ');
    const messageLines = compact([
      t('catches.release.message', { name }),
      baseNames && t('catches.release.bases', { names: baseNames }),
      bossNames && t('catches.release.teams', { names: bossNames }),
    ]);
    return requestConfirmation({
      title: t('catches.release.title'),
      message: messageLines.join('\n\n'),
      confirmLabel: t('catches.release.confirm'),
    });
  }

  async function editCatchCount(speciesId: string, count: number): Promise<void> {
    const name = texts.getName(getRecord(pack, 'creatures', speciesId));
    const previousCount = useProgressStore.getState().creature[speciesId]?.count ?? 0;
    try {
      const result = await changeCatchCount(speciesId, count, (release) =>
        confirmRelease(name, release),
      );
      // Checking the species again would restore a count of only 1.
      if (result === 'changed' && count === 0 && previousCount > 1) {
        showToast({
          message: t('catches.cleared', { name }),
          action: {
            label: t('common.undo'),
            onPress: () => editCatchCount(speciesId, previousCount),
          },
        });
      }
    } catch {
      showToast({ tone: 'danger', message: t('storage.unsaved.title') });
    }
  }

  return editCatchCount;
}
