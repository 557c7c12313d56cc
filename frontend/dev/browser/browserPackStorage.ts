import axios from 'axios';

import type { PackStorage } from '../../services/packStorage';

async function loadFiles(packId: string): Promise<Map<string, ArrayBuffer | undefined>> {
  const cache = await caches.open(packId);
  const requests = await cache.keys();
  const entries = requests.map(async (request) => {
    const response = await cache.match(request);
    return [new URL(request.url).pathname, await response?.arrayBuffer()] as const;
  });
  return new Map(await Promise.all(entries));
}

/** Keeps each pack in one cache of Cache Storage, which has no synchronous read. */
export const browserPackStorage: PackStorage = {
  downloadArchive: async (url, { signal, onProgress }) => {
    const response = await axios.get<ArrayBuffer>(url, {
      responseType: 'arraybuffer',
      signal,
      onDownloadProgress: ({ loaded, total }) =>
        onProgress({ receivedBytes: loaded, totalBytes: total }),
    });
    return new Uint8Array(response.data);
  },

  writeFile: async (packId, filePath, content) => {
    const cache = await caches.open(packId);
    await cache.put(`/${filePath}`, new Response(content));
  },

  openPack: async (packId) => {
    const files = await loadFiles(packId);
    return {
      getByteCount: (filePath) => files.get(`/${filePath}`)?.byteLength ?? 0,
      readText: (filePath) => new TextDecoder().decode(files.get(`/${filePath}`)),
    };
  },

  listPackIds: async () => caches.keys(),

  deletePack: async (packId) => {
    await caches.delete(packId);
  },
};
