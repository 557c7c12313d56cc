import type { PackRelease } from '../../api/backendSchemas';
import { createInstalledPack, type PackReader } from '../../data/installedPack';
import { assertArchiveLayout, extractArchive, type PackFile } from '../../data/packArchive';
import { convertToPackUpdateError } from '../../data/PackUpdateError';
import { validatePack } from '../../data/packValidation';
import type { PackStorage } from '../../services/packStorage';

async function validateStoredPack(reader: PackReader, expectedVersion: string): Promise<void> {
  const pack = createInstalledPack(reader);
  await validatePack(pack);
  const { version } = pack.getTable('manifest');
  if (version !== expectedVersion) {
    throw new Error(`manifest version is ${version}, expected ${expectedVersion}`);
  }
}

/**
 * Extracts `archive` beside the active pack, under its checksum, and validates the stored files.
 * On a failure it deletes them and rejects with a `PackUpdateError`.
 */
export async function stagePack(
  packStorage: PackStorage,
  { checksum, version }: PackRelease,
  archive: Uint8Array,
): Promise<PackReader> {
  async function writeFile({ filePath, content }: PackFile): Promise<void> {
    try {
      await packStorage.writeFile(checksum, filePath, content);
    } catch (error) {
      throw convertToPackUpdateError(error, 'storageFailed');
    }
  }

  try {
    assertArchiveLayout(archive);
    await extractArchive(archive, writeFile);
    const reader = await packStorage.openPack(checksum);
    await validateStoredPack(reader, version);
    return reader;
  } catch (error) {
    await packStorage.deletePack(checksum);
    throw convertToPackUpdateError(error, 'invalidContent');
  }
}
