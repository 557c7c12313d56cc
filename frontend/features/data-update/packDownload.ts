import { debounce } from 'es-toolkit';

import { REQUEST_TIMEOUT_MS } from '../../config/limits';
import { convertToPackUpdateError, PackUpdateError } from '../../data/PackUpdateError';
import type { DownloadOptions, DownloadProgress, PackStorage } from '../../services/packStorage';

const MAX_ARCHIVE_BYTES = 64 * 1024 * 1024;

/** Downloads an archive, and aborts if it is too large or makes no progress within the timeout. */
export async function downloadPack(
  packStorage: PackStorage,
  url: string,
  { signal, onProgress }: DownloadOptions,
): Promise<Uint8Array<ArrayBuffer>> {
  const controller = new AbortController();
  const abortDownload = (): void => controller.abort();
  const restartTimeout = debounce(abortDownload, REQUEST_TIMEOUT_MS);
  let sizeError: PackUpdateError | undefined;

  function handleProgress(progress: DownloadProgress): void {
    if (Math.max(progress.receivedBytes, progress.totalBytes ?? 0) > MAX_ARCHIVE_BYTES) {
      sizeError = new PackUpdateError('tooLarge', `archive exceeds ${MAX_ARCHIVE_BYTES} bytes`);
      abortDownload();
      return;
    }
    restartTimeout();
    onProgress(progress);
  }

  signal.addEventListener('abort', abortDownload);
  restartTimeout();
  try {
    return await packStorage.downloadArchive(url, {
      signal: controller.signal,
      onProgress: handleProgress,
    });
  } catch (error) {
    throw sizeError ?? convertToPackUpdateError(error, 'unreachable');
  } finally {
    restartTimeout.cancel();
    signal.removeEventListener('abort', abortDownload);
  }
}
