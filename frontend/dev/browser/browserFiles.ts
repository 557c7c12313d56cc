import { getDocumentAsync } from 'expo-document-picker';

import type { FileService } from '../../services/files';

export const browserFiles: FileService = {
  pickFile: async () => {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0]?.file;
    return file && { name: file.name, byteCount: file.size, readText: () => file.text() };
  },

  shareJsonFile: async (fileName, jsonText) => {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([jsonText], { type: 'application/json' }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
