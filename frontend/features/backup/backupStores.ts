import type { StorePersistence } from '../../storage/persistedStore';
import { useProgressStore } from '../progress/progressStore';
import { useRosterStore } from '../roster/rosterStore';

/** The stores in a progress file. Settings and the account belong to one device and stay out. */
export const BACKUP_STORES: readonly StorePersistence[] = [useProgressStore, useRosterStore];
