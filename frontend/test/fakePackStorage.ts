import type { PackStorage } from '../services/packStorage';

/** Keeps packs in memory. Every download returns `archive`, or fails if there is none. */
export function createFakePackStorage(archive?: Uint8Array<ArrayBuffer>): PackStorage {
  const packs = new Map<string, Map<string, Buffer>>();

  return {
    downloadArchive: async (url, { onProgress }) => {
      if (!archive) {
        throw new Error(`no archive at ${url}`);
      }
      onProgress({ receivedBytes: archive.length, totalBytes: archive.length });
      return archive;
    },
    writeFile: async (packId, filePath, content) => {
      const files = packs.get(packId) ?? new Map<string, Buffer>();
      files.set(filePath, Buffer.from(content));
      packs.set(packId, files);
    },
    openPack: async (packId) => ({
      getByteCount: (filePath) => packs.get(packId)?.get(filePath)?.length ?? 0,
      readText: (filePath) => packs.get(packId)?.get(filePath)?.toString() ?? '',
    }),
    listPackIds: async () => [...packs.keys()],
    deletePack: async (packId) => {
      packs.delete(packId);
    },
  };
}

/** Its downloads report `progress` once, then wait until they are aborted. */
export function createStalledPackStorage(
  progress = { receivedBytes: 1_500_000, totalBytes: 6_000_000 },
): PackStorage {
  return {
    ...createFakePackStorage(),
    downloadArchive: (_url, { signal, onProgress }) =>
      new Promise((_resolve, reject) => {
        signal.addEventListener('abort', () => reject(new Error('download aborted')));
        onProgress(progress);
      }),
  };
}
