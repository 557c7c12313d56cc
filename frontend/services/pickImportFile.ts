import { MAX_IMPORT_FILE_BYTES } from '../config/limits';
import type { FileService, PickedFile } from './files';

export type ImportFileResult =
  | { status: 'cancelled' }
  | { status: 'tooLarge' | 'unreadable'; fileName?: string }
  | { status: 'read'; fileName: string; text: string };

/** Opens the file picker and reads the chosen file, unless it exceeds the import size limit. */
export async function pickImportFile(files: FileService): Promise<ImportFileResult> {
  let file: PickedFile | undefined;
  try {
    file = await files.pickFile();
    if (!file) {
      return { status: 'cancelled' };
    }
    if (file.byteCount > MAX_IMPORT_FILE_BYTES) {
      return { status: 'tooLarge', fileName: file.name };
    }
    return { status: 'read', fileName: file.name, text: await file.readText() };
  } catch {
    return { status: 'unreadable', fileName: file?.name };
  }
}
