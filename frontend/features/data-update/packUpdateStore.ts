import { create } from 'zustand';

import type { BackendClient } from '../../api/backendClient';
import type { PackRelease } from '../../api/backendSchemas';
import { convertToPackUpdateError, type PackUpdateFailure } from '../../data/PackUpdateError';
import { isNewerVersion } from '../../data/packVersion';
import type { DownloadProgress, PackStorage } from '../../services/packStorage';
import type { Services } from '../../services/services';
import { switchToPack, useActivePackStore } from './activePackStore';
import { verifyChecksum } from './packChecksum';
import { downloadPack } from './packDownload';
import { stagePack } from './packStaging';
import { isRejectedRelease, recordInstallFailure } from './rejectedPackStore';

export type PackUpdate =
  | { step: 'idle' }
  | { step: 'checking' }
  | { step: 'checkFailed' }
  | { step: 'upToDate' }
  | { step: 'available'; release: PackRelease }
  | { step: 'downloading'; progress: DownloadProgress; cancelDownload: () => void }
  | { step: 'installing' }
  | { step: 'installed' }
  | { step: 'installFailed'; release: PackRelease; reason: PackUpdateFailure };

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
 * Offers a release that the backend announced, and returns whether to notify the user. The backend
 * repeats the announcement on every connection.
 */
export function offerRelease(release: PackRelease): boolean {
  const update = usePackUpdateStore.getState();
  const wasOffered = 'release' in update && update.release.version === release.version;
  if (wasOffered || isUpdateRunning() || !isNewRelease(release) || isRejectedRelease(release)) {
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
    setUpdate({ step: 'checkFailed' });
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
    if (controller.signal.aborted) {
      setUpdate({ step: 'available', release });
      return;
    }
    const { reason } = convertToPackUpdateError(error, 'storageFailed');
    recordInstallFailure(release, reason);
    setUpdate({ step: 'installFailed', release, reason });
  }
}

/** Checks first, because a newer release may have replaced the one that failed. */
export async function retryUpdate({ backend, packStorage }: Services): Promise<void> {
  await checkForUpdate(backend);
  const update = usePackUpdateStore.getState();
  if (update.step === 'available') {
    await installUpdate(packStorage, update.release);
  }
}

function clearConnectionFailure(): void {
  const update = usePackUpdateStore.getState();
  if (update.step === 'checkFailed') {
    setUpdate({ step: 'idle' });
  } else if (update.step === 'installFailed' && update.reason === 'unreachable') {
    setUpdate({ step: 'available', release: update.release });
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
  if (update.step === 'available' && !isRejectedRelease(update.release)) {
    await installUpdate(packStorage, update.release);
  }
  // The offline banner would be out of date by the time the user opens Settings.
  clearConnectionFailure();
}
