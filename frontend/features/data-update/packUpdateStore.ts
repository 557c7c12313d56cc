import { create } from 'zustand';

import { switchToPack, useActivePackStore } from './activePackStore';
import { verifyChecksum } from './packChecksum';
import { downloadPack } from './packDownload';
import { stagePack } from './packStaging';
import type { BackendClient } from '../../api/backendClient';
import type { PackRelease } from '../../api/backendSchemas';
import { convertToPackUpdateError, type PackUpdateFailure } from '../../data/PackUpdateError';
import { isNewerVersion } from '../../data/packVersion';
import type { DownloadProgress, PackStorage } from '../../services/packStorage';
import type { Services } from '../../services/services';

export type PackUpdate =
  | { step: 'idle' }
  | { step: 'checking' }
  | { step: 'upToDate' }
  | { step: 'available'; release: PackRelease }
  | { step: 'downloading'; progress: DownloadProgress; cancelDownload: () => void }
  | { step: 'installing' }
  | { step: 'installed' }
  | { step: 'failed'; reason: PackUpdateFailure };

/** The one update in progress. It continues when the user leaves Settings. */
export const usePackUpdateStore = create<PackUpdate>(() => ({ step: 'idle' }));

function setUpdate(update: PackUpdate): void {
  usePackUpdateStore.setState(update, true);
}

function isUpdateRunning(): boolean {
  const { step } = usePackUpdateStore.getState();
  return step === 'checking' || step === 'downloading' || step === 'installing';
}

function isNewRelease(release: PackRelease): boolean {
  const { version } = useActivePackStore.getState().pack.getTable('manifest');
  return isNewerVersion(release.version, version);
}

/**
 * Offers a release that the backend announced, and returns whether it is news to the user. The
 * backend repeats the announcement on every connection.
 */
export function offerRelease(release: PackRelease): boolean {
  const update = usePackUpdateStore.getState();
  const isOffered = update.step === 'available' && update.release.version === release.version;
  if (isOffered || update.step === 'failed' || isUpdateRunning() || !isNewRelease(release)) {
    return false;
  }
  setUpdate({ step: 'available', release });
  return true;
}

export async function checkForUpdate(backend: BackendClient): Promise<void> {
  if (isUpdateRunning()) {
    return;
  }
  setUpdate({ step: 'checking' });
  try {
    const release = await backend.getLatestPack();
    const isAvailable = release !== undefined && isNewRelease(release);
    setUpdate(isAvailable ? { step: 'available', release } : { step: 'upToDate' });
  } catch {
    setUpdate({ step: 'failed', reason: 'unreachable' });
  }
}

export async function installUpdate(packStorage: PackStorage, release: PackRelease): Promise<void> {
  // Staging the active pack again would overwrite the files in use.
  if (isUpdateRunning() || !isNewRelease(release)) {
    return;
  }
  const controller = new AbortController();
  const reportProgress = (progress: DownloadProgress): void =>
    setUpdate({ step: 'downloading', progress, cancelDownload: () => controller.abort() });

  reportProgress({ receivedBytes: 0 });
  try {
    const archive = await downloadPack(packStorage, release.url, {
      signal: controller.signal,
      onProgress: reportProgress,
    });
    setUpdate({ step: 'installing' });
    await verifyChecksum(archive, release.checksum);
    const reader = await stagePack(packStorage, release, archive);
    await switchToPack(reader, release);
    setUpdate({ step: 'installed' });
  } catch (error) {
    const { reason } = convertToPackUpdateError(error, 'storageFailed');
    setUpdate(
      controller.signal.aborted ? { step: 'available', release } : { step: 'failed', reason },
    );
  }
}

/** The only download that the user does not request. */
export async function updateOnWifi({ network, backend, packStorage }: Services): Promise<void> {
  const { isWifi } = await network.getState();
  if (!isWifi) {
    return;
  }
  await checkForUpdate(backend);
  const update = usePackUpdateStore.getState();
  if (update.step === 'available') {
    await installUpdate(packStorage, update.release);
  } else if (update.step === 'failed') {
    // The offline banner would be out of date by the time the user opens Settings.
    setUpdate({ step: 'idle' });
  }
}
