import {
  createStoreUpdate,
  getUpdatedState,
  overwriteStores,
  type StorePersistence,
  type StoreUpdate,
} from '../../storage/persistedStore';
import { useBasesStore } from '../bases/basesStore';
import { useTeamsStore } from '../boss-team/teamsStore';
import { useSavedChainStore } from '../breeding/savedChainStore';
import { raiseCatchCountsToUsage } from '../catches/catchUsage';
import { useProgressStore } from '../progress/progressStore';
import { useRosterStore } from '../roster/rosterStore';
import { useServersStore } from '../servers/serversStore';
import { usePlayerLevelStore } from '../technology/playerLevelStore';

/** The stores in a progress file. Settings and the account belong to one device and stay out. */
export const BACKUP_STORES: readonly StorePersistence[] = [
  useProgressStore,
  usePlayerLevelStore,
  useBasesStore,
  useTeamsStore,
  useSavedChainStore,
  useRosterStore,
  useServersStore,
];

/** Applies a parsed progress file. If it rejects, no store has changed. */
export async function restoreBackup(updates: readonly StoreUpdate[]): Promise<void> {
  // An edited file can assign more creatures than it counts as caught.
  const progress = raiseCatchCountsToUsage(
    getUpdatedState(updates, useProgressStore),
    getUpdatedState(updates, useBasesStore),
    getUpdatedState(updates, useTeamsStore),
  );
  await overwriteStores([
    ...updates.filter(({ store }) => store !== useProgressStore),
    createStoreUpdate(useProgressStore, progress),
  ]);
}
