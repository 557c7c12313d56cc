import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { requestConfirmation, showToast } from '../../../components/overlay/overlayStore';
import { useActivePack } from '../../../context/PackContext';
import { findRecord, getRecord } from '../../../data/records';
import { changeCatchCount, type Release } from '../changeCatchCount';

/**
 * Returns the function through which screens change a catch count. Every Index tile calls this
 * hook, so it must not subscribe to a store.
 */
export function useCatchCountEditor(): (speciesId: string, count: number) => Promise<void> {
  const { t } = useTranslation();
  const { pack, texts } = useActivePack();

  function confirmRelease(speciesId: string, { bases, teams }: Release): Promise<boolean> {
    const name = texts.getName(getRecord(pack, 'creatures', speciesId));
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

  return async (speciesId, count) => {
    try {
      await changeCatchCount(speciesId, count, (release) => confirmRelease(speciesId, release));
    } catch {
      showToast({ tone: 'danger', message: t('storage.unsaved.title') });
    }
  };
}
