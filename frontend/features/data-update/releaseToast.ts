import type { TFunction } from 'i18next';

import type { PackRelease } from '../../api/backendSchemas';
import { showToast } from '../../components/overlay/overlayStore';
import type { PackStorage } from '../../services/packStorage';
import { installUpdate, usePackUpdateStore } from './packUpdateStore';

/** Offers a release on whichever screen is open. Settings has the progress and any error's cause. */
export function showReleaseToast(
  t: TFunction,
  packStorage: PackStorage,
  release: PackRelease,
): void {
  async function downloadRelease(): Promise<void> {
    await installUpdate(packStorage, release);
    if (usePackUpdateStore.getState().step === 'installFailed') {
      showToast({ tone: 'danger', message: t('dataUpdate.errors.title') });
    }
  }

  showToast({
    message: t('dataUpdate.available'),
    action: { label: t('dataUpdate.download'), onPress: downloadRelease },
  });
}
