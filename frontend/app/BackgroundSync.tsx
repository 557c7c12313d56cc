import { useSessionExpiryToast } from '../features/account/hooks/useSessionExpiryToast';
import { useLaunchUpdate } from '../features/data-update/hooks/useLaunchUpdate';
import { useEntitlementSync } from '../features/purchases/hooks/useEntitlementSync';
import { useLiveUpdates } from './useLiveUpdates';

/** Runs the backend work that belongs to no screen. As a leaf, it re-renders nothing else. */
export default function BackgroundSync() {
  useEntitlementSync();
  useLaunchUpdate();
  useLiveUpdates();
  useSessionExpiryToast();

  return null;
}
