import { create } from 'zustand';

import type { PurchaseOutcome } from './purchaseFlow';

type StoreSheetState = {
  isOpen: boolean;
  /** The result of the last purchase or restore since the sheet opened. */
  outcome?: PurchaseOutcome;
};

/** The sheet is mounted at the app's root, because buying Pro unmounts the ad that opened it. */
export const useStoreSheetStore = create<StoreSheetState>(() => ({ isOpen: false }));

export function openStoreSheet(): void {
  useStoreSheetStore.setState({ isOpen: true, outcome: undefined });
}

export function closeStoreSheet(): void {
  useStoreSheetStore.setState({ isOpen: false });
}

/** Shows `outcome` if the sheet still reports that a payment awaits approval. */
export function replacePendingOutcome(outcome: PurchaseOutcome): void {
  if (useStoreSheetStore.getState().outcome === 'pending') {
    useStoreSheetStore.setState({ outcome });
  }
}
