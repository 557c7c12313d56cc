import type { FileService } from '../../../services/files';
import { pickImportFile } from '../../../services/pickImportFile';
import { parseSaveSummary, type SaveSummary, type SummaryFailure } from '../saveSummary';

const RAW_SAVE_EXTENSION = /\.sav$/i;

export type FileRejection = {
  reason: SummaryFailure['reason'] | 'tooLarge' | 'unreadable';
  fieldPath?: string;
};

export type SummaryFileResult =
  | { status: 'cancelled' }
  | { status: 'rejected'; rejection: FileRejection }
  | { status: 'read'; fileName: string; summary: SaveSummary };

/** Opens the file picker and validates the chosen file, without changing anything. */
export async function readSummaryFile(files: FileService): Promise<SummaryFileResult> {
  const file = await pickImportFile(files);
  if (file.status === 'cancelled') {
    return file;
  }
  // A raw save can be too large or fail to decode, so its name takes precedence over those causes.
  if (RAW_SAVE_EXTENSION.test(file.fileName ?? '')) {
    return { status: 'rejected', rejection: { reason: 'rawSave' } };
  }
  if (file.status !== 'read') {
    return { status: 'rejected', rejection: { reason: file.status } };
  }

  const result = parseSaveSummary(file.text);
  if (!result.success) {
    return { status: 'rejected', rejection: result };
  }
  if (result.summary.worlds.length === 0) {
    return { status: 'rejected', rejection: { reason: 'missingWorlds' } };
  }
  return { status: 'read', fileName: file.fileName, summary: result.summary };
}
