import { delay } from 'es-toolkit';

import type { PackStorage } from '../../services/packStorage';
import { createFakePackStorage, createStalledPackStorage } from '../../test/fakePackStorage';
import { downloadPack } from './packDownload';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startDownload(packStorage: PackStorage) {
  const options = { signal: new AbortController().signal, onProgress: jest.fn() };
  return downloadPack(packStorage, 'https://backend.test/pack.zip', options);
}

it('fails after 8 seconds without progress', async () => {
  const handleError = jest.fn();
  startDownload(createStalledPackStorage()).catch(handleError);

  await jest.advanceTimersByTimeAsync(7999);
  expect(handleError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(handleError).toHaveBeenCalledWith(expect.objectContaining({ reason: 'unreachable' }));
});

it('completes a slow download that keeps making progress', async () => {
  const download = startDownload({
    ...createFakePackStorage(),
    downloadArchive: async (_url, { signal, onProgress }) => {
      for (const receivedBytes of [1, 2, 3]) {
        await delay(7000, { signal });
        onProgress({ receivedBytes });
      }
      return new Uint8Array(3);
    },
  });

  await jest.advanceTimersByTimeAsync(21_000);

  expect(await download).toHaveLength(3);
});

it.each([
  ['declares', { receivedBytes: 1, totalBytes: 70_000_000 }],
  ['delivers', { receivedBytes: 70_000_000, totalBytes: 1 }],
])('aborts a download that %s more than 64 MB', async (_verb, progress) => {
  const download = startDownload(createStalledPackStorage(progress));

  await expect(download).rejects.toMatchObject({ reason: 'tooLarge' });
});
