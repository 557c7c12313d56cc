import { selectionAsync } from 'expo-haptics';

export function playSelectionHaptic(): void {
  // A device without a haptic engine rejects, and the action must go ahead regardless.
  selectionAsync().catch(() => undefined);
}
