import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export type PickedFile = {
  name: string;
  byteCount: number;
  readText: () => Promise<string>;
};

export type FileService = {
  /** Resolves to undefined if the user cancels. */
  pickFile: () => Promise<PickedFile | undefined>;
  shareJsonFile: (fileName: string, jsonText: string) => Promise<void>;
};

export const deviceFiles: FileService = {
  pickFile: async () => {
    // No type filter: Android providers often label a JSON file application/octet-stream.
    const { assets } = await getDocumentAsync();
    const asset = assets?.[0];
    if (!asset) {
      return undefined;
    }
    const file = new File(asset.uri);
    return { name: asset.name, byteCount: file.size, readText: () => file.text() };
  },

  shareJsonFile: async (fileName, jsonText) => {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(jsonText);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
};
