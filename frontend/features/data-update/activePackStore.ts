import { z } from 'zod';
import { create } from 'zustand';

import type { PackRelease } from '../../api/backendSchemas';
import { bundledPack } from '../../data/bundledPack';
import {
  addPackFallback,
  countPackBytes,
  createInstalledPack,
  type PackReader,
} from '../../data/installedPack';
import type { PackSource } from '../../data/packSource';
import { isNewerVersion } from '../../data/packVersion';
import { PACK_SCHEMA_VERSION } from '../../data/schema/pack';
import type { PackStorage } from '../../services/packStorage';
import {
  commitStoreUpdates,
  createPersistedStore,
  createStoreUpdate,
} from '../../storage/persistedStore';

const dataPackSchema = z.object({
  version: z.string(),
  gamePatch: z.string(),
  /** Also the pack's id in `PackStorage`. */
  checksum: z.string(),
  installedAt: z.iso.datetime(),
  schemaVersion: z.int(),
  byteCount: z.int(),
});
type DataPack = z.infer<typeof dataPackSchema>;

/** Names the installed pack. It describes files on this device, so the progress export omits it. */
const useDataPackStore = createPersistedStore({
  name: 'dataPack',
  version: 1,
  schema: z.object({ dataPack: dataPackSchema.nullable() }),
  initialState: { dataPack: null },
});

type ActivePackState = {
  pack: PackSource;
  /** Undefined while the bundled pack is active. */
  installedAt?: string;
};

export const useActivePackStore = create<ActivePackState>(() => ({ pack: bundledPack }));

function revertToBundledPack(): void {
  useDataPackStore.setState({ dataPack: null });
  useActivePackStore.setState({ pack: bundledPack, installedAt: undefined });
}

function activatePack(reader: PackReader, { installedAt }: DataPack): void {
  // Tables are read during rendering, when React forbids a store update.
  const handleDamage = (): void => queueMicrotask(revertToBundledPack);
  const pack = addPackFallback(createInstalledPack(reader), bundledPack, handleDamage);
  useActivePackStore.setState({ pack, installedAt });
}

/** Switches to a staged pack in one write. If the write fails, the old pack stays active. */
export async function switchToPack(reader: PackReader, release: PackRelease): Promise<void> {
  const dataPack: DataPack = {
    version: release.version,
    gamePatch: release.gamePatch,
    checksum: release.checksum,
    installedAt: new Date().toISOString(),
    schemaVersion: PACK_SCHEMA_VERSION,
    byteCount: countPackBytes(reader),
  };
  await commitStoreUpdates([createStoreUpdate(useDataPackStore, { dataPack })]);
  activatePack(reader, dataPack);
}

/** Resolves to undefined if the pack is damaged, or if an app update has superseded it. */
async function openUsablePack(
  packStorage: PackStorage,
  { version, schemaVersion, checksum, byteCount }: DataPack,
): Promise<PackReader | undefined> {
  const bundledVersion = bundledPack.getTable('manifest').version;
  if (schemaVersion !== PACK_SCHEMA_VERSION || !isNewerVersion(version, bundledVersion)) {
    return undefined;
  }
  try {
    const reader = await packStorage.openPack(checksum);
    return countPackBytes(reader) === byteCount ? reader : undefined;
  } catch {
    return undefined;
  }
}

async function deleteUnusedPacks(packStorage: PackStorage): Promise<void> {
  const { dataPack } = useDataPackStore.getState();
  for (const packId of await packStorage.listPackIds()) {
    if (packId !== dataPack?.checksum) {
      await packStorage.deletePack(packId);
    }
  }
}

/** Chooses between the installed and the bundled pack. Call it at launch, after hydration. */
export async function restoreInstalledPack(packStorage: PackStorage): Promise<void> {
  const { dataPack } = useDataPackStore.getState();
  if (dataPack) {
    const reader = await openUsablePack(packStorage, dataPack);
    if (reader) {
      activatePack(reader, dataPack);
    } else {
      revertToBundledPack();
    }
  }
  // Leftover files only occupy space, and the next launch tries again.
  await deleteUnusedPacks(packStorage).catch(() => undefined);
}
