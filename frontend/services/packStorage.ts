import { Directory, File, Paths } from 'expo-file-system';

import type { PackReader } from '../data/installedPack';
import { PackUpdateError } from '../data/PackUpdateError';

/** With less free space than this, a failed download is attributed to a full disk. */
const MIN_FREE_BYTES = 1024 * 1024;

export type DownloadProgress = {
  receivedBytes: number;
  /** Undefined if the reply has no Content-Length. */
  totalBytes?: number;
};

export type DownloadOptions = {
  signal: AbortSignal;
  onProgress: (progress: DownloadProgress) => void;
};

/** Holds downloaded packs, each in a directory named by its `packId`. */
export type PackStorage = {
  downloadArchive: (url: string, options: DownloadOptions) => Promise<Uint8Array<ArrayBuffer>>;
  writeFile: (packId: string, filePath: string, content: Uint8Array<ArrayBuffer>) => Promise<void>;
  openPack: (packId: string) => Promise<PackReader>;
  listPackIds: () => Promise<string[]>;
  /** Does nothing if the pack does not exist. */
  deletePack: (packId: string) => Promise<void>;
};

function getPacksDirectory(): Directory {
  return new Directory(Paths.document, 'packs');
}

export const devicePackStorage: PackStorage = {
  downloadArchive: async (url, { signal, onProgress }) => {
    const file = new File(Paths.cache, 'pack-download.zip');
    try {
      await File.downloadFileAsync(url, file, {
        idempotent: true,
        signal,
        onProgress: ({ bytesWritten, totalBytes }) =>
          onProgress({
            receivedBytes: bytesWritten,
            totalBytes: totalBytes > 0 ? totalBytes : undefined,
          }),
      });
      return await file.bytes();
    } catch (error) {
      if (Paths.availableDiskSpace < MIN_FREE_BYTES) {
        throw new PackUpdateError('storageFailed', `no disk space for ${file.uri}`);
      }
      throw error;
    } finally {
      if (file.exists) {
        file.delete();
      }
    }
  },

  writeFile: async (packId, filePath, content) => {
    const file = new File(getPacksDirectory(), packId, filePath);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
  },

  openPack: async (packId) => {
    const directory = new Directory(getPacksDirectory(), packId);
    return {
      getByteCount: (filePath) => new File(directory, filePath).size,
      readText: (filePath) => new File(directory, filePath).textSync(),
    };
  },

  listPackIds: async () => {
    const directory = getPacksDirectory();
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },

  deletePack: async (packId) => {
    const directory = new Directory(getPacksDirectory(), packId);
    if (directory.exists) {
      directory.delete();
    }
  },
};
